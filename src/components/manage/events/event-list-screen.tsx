import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile } from '@/components/events/date-tile';
import { ChipGroup } from '@/components/ui/chip-group';
import { Pill } from '@/components/ui/pill';
import { useNow } from '@/stores/clock';
import { EVENT_CATEGORY_TONES, EVENT_STATE_TONES, getDateTileTone } from '@domain/events/appearance';
import type { EventListQuery } from '@domain/events/input';
import { describeSchedule, getEventState } from '@domain/events/schedule';
import type { CommunityEvent } from '@domain/events/schema';

import { ContentListScreen } from '../list/content-list-screen';
import { DraftPill } from '../list/draft-pill';
import { ContentRow } from '../list/item-row';
import { useManagedCommunity } from '../shell/managed-community';
import { confirmAndDeleteEvent } from './series-scope';

type Period = EventListQuery['period'];

const PERIODS: Period[] = ['upcoming', 'past'];

function EventRow({ event }: { event: CommunityEvent }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useManagedCommunity().community;
  const state = getEventState(event, useNow());
  return (
    <ContentRow
      kind="events"
      item={event}
      title={event.title}
      subtitle={describeSchedule(event, timeZone).summary}
      leading={
        <DateTile timestamp={event.startsAt} timeZone={timeZone} tone={getDateTileTone(event.category, state)} />
      }
      onDelete={() => confirmAndDeleteEvent(event)}
    >
      {event.status === 'draft' ? <DraftPill /> : null}
      {state === 'cancelled' ? (
        <Pill isFilled tone={EVENT_STATE_TONES[state]} label={t(`labels.eventState.${state}`)} />
      ) : null}
      <Pill tone={EVENT_CATEGORY_TONES[event.category]} label={t(`labels.eventCategory.${event.category}`)} />
      {event.seriesId ? <Pill icon={Repeat} label={t('manageContent.events.series.pill')} /> : null}
    </ContentRow>
  );
}

export function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('upcoming');
  const pastEmptyText = {
    title: t('manageContent.events.noPastTitle'),
    message: t('manageContent.events.noPastMessage'),
  };
  return (
    <ContentListScreen
      kind="events"
      params={{ period }}
      emptyText={period === 'past' ? pastEmptyText : undefined}
      renderItem={(event) => <EventRow event={event} />}
      listHeader={
        <ChipGroup
          layout="wrap"
          label={t('manageContent.events.period')}
          options={PERIODS.map((value) => ({ value, label: t(`manageContent.events.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    />
  );
}
