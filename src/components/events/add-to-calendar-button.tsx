import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addToCalendar } from '@/services/calendar';
import type { CalendarEntry } from '@/services/calendar-types';
import { showToast } from '@/stores/toast';

import { Button } from '../ui/button';

export function AddToCalendarButton(entry: CalendarEntry): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  async function handlePress(): Promise<void> {
    setIsAdding(true);
    const outcome = await addToCalendar(entry).catch(() => 'failed' as const);
    setIsAdding(false);
    if (outcome === 'closed') return;
    showToast(t(`events.calendar.${outcome}`), outcome === 'denied' || outcome === 'failed' ? 'urgent' : 'good');
  }

  return (
    <Button
      size="large"
      icon={CalendarPlus}
      label={t('events.addToCalendar')}
      isLoading={isAdding}
      onPress={handlePress}
    />
  );
}
