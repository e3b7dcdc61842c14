import { memo, type ReactElement } from 'react';

import { i18n } from '@/lib/i18n';
import { EVENT_CATEGORY_TONES, EVENT_STATE_TONES } from '@domain/events/appearance';
import type { EventState } from '@domain/events/schedule';
import type { EventCategory } from '@domain/events/schema';

import { Box } from '../ui/box';
import { Pill } from '../ui/pill';

export const EventPills = memo(function EventPills({
  category,
  state,
}: {
  category: EventCategory;
  state: EventState;
}): ReactElement {
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      {state === 'upcoming' ? null : (
        <Pill isFilled tone={EVENT_STATE_TONES[state]} label={i18n.t(`labels.eventState.${state}`)} />
      )}
      <Pill tone={EVENT_CATEGORY_TONES[category]} label={i18n.t(`labels.eventCategory.${category}`)} />
    </Box>
  );
});
