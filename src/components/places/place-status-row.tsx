import type { ReactElement } from 'react';

import type { Place } from '@domain/places/schema';

import { BasePressable } from '../ui/base-pressable';
import { Box } from '../ui/box';
import { Decoration } from '../ui/compact-layout';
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
      <Decoration>
        <Box className="self-start pt-0.5 web:block">
          <IconTile size="small" {...PLACE_CATEGORY_APPEARANCE[place.category]} />
        </Box>
      </Decoration>
      <Box className="flex-1 gap-1">
        <Box className="web:block">
          <Text variant="label">{place.name}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </Box>
        {place.status ? <PlaceStatusSummary place={place} /> : null}
      </Box>
      <Icon as={ChevronRight} />
    </BasePressable>
  );
}
