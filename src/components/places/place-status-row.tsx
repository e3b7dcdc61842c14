import type { ReactElement } from 'react';

import type { Place } from '@domain/places/schema';

import { BasePressable } from '../ui/base-pressable';
import { Box } from '../ui/box';
import { Icon } from '../ui/icon';
import { IconTile } from '../ui/icon-tile';
import { ChevronRight } from '../ui/item-icons';
import { PRESSABLE_ROW_CLASSES } from '../ui/list-row';
import { Text } from '../ui/text';
import { openPlaceOnMap } from './open-place';
import { PLACE_CATEGORY_APPEARANCE } from './place-appearance';
import { PlaceStatusSummary } from './place-status';

export interface PlaceStatusRowProps {
  place: Place;
  /** A line beneath the name. */
  description?: string;
  /** Defaults to opening the place on the map. */
  onPress?: (placeId: string) => void;
}

/** A row for a `RowGroup`: the place's name, then its status, note and age. */
export function PlaceStatusRow({ place, description, onPress = openPlaceOnMap }: PlaceStatusRowProps): ReactElement {
  return (
    <BasePressable role="button" onPress={() => onPress(place.id)} className={PRESSABLE_ROW_CLASSES}>
      <IconTile size="small" className="mt-0.5 self-start" {...PLACE_CATEGORY_APPEARANCE[place.category]} />
      <Box className="flex-1 web:block">
        <Text variant="label">{place.name}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {place.status ? <PlaceStatusSummary place={place} className="mt-1" /> : null}
      </Box>
      <Icon as={ChevronRight} />
    </BasePressable>
  );
}
