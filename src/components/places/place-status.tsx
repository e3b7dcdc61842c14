import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgeFormatter } from '@/hooks/use-age-formatter';
import type { Place } from '@domain/places/schema';

import { Box } from '../ui/box';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { PLACE_STATUS_APPEARANCE } from './place-appearance';

interface PlaceStatusSummaryProps {
  place: Place;
  className?: string;
}

/** The status with its age and note. Renders nothing for a place with no status. */
export function PlaceStatusSummary({ place, className = '' }: PlaceStatusSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();
  if (!place.status || !place.statusSetAt) return null;

  return (
    <Box className={`gap-1 ${className}`}>
      <Box className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        <Pill label={t(`labels.placeStatus.${place.status}`)} {...PLACE_STATUS_APPEARANCE[place.status]} />
        <Text variant="secondary" className="shrink">
          {t('map.statusAge', { age: formatAge(place.statusSetAt) })}
        </Text>
      </Box>
      {place.statusNote ? <Text>{place.statusNote}</Text> : null}
    </Box>
  );
}
