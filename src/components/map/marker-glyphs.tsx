import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import { TONE_CLASSES } from '@/lib/theme/tones';
import { calculateCategoryRanges, type Cluster, type Pin } from '@domain/map/clusters';
import { isPlaceUnavailable } from '@domain/places/nearest';
import type { Place } from '@domain/places/schema';

import { PLACE_CATEGORY_APPEARANCE, PLACE_STATUS_APPEARANCE, type PlaceAppearance } from '../places/place-appearance';
import { Box } from '../ui/box';
import { Icon } from '../ui/icon';
import { Path, Svg } from '../ui/svg';
import { CountRing } from './count-ring';

export const GLYPH_SIZE = 42;
export const SELECTION_SIZE = { width: 48, height: 60 };

const CHOSEN_POSITION_APPEARANCE: PlaceAppearance = { icon: MapPin, tone: 'info' };

function StatusBadge({ place }: { place?: Place }): ReactElement | null {
  if (!place?.status) return null;
  const { icon, tone } = PLACE_STATUS_APPEARANCE[place.status];
  return (
    <Box
      className={`absolute right-0 top-0 h-5 w-5 items-center justify-center rounded-full border-2 border-on-fill ${TONE_CLASSES[tone].fill}`}
    >
      <Icon as={icon} color="on-fill" size={11} strokeWidth={3.5} />
    </Box>
  );
}

/** Centred by padding, because a browser lays out blocks faster than nested flex boxes. */
function PinGlyph({ place }: { place: Place }): ReactElement {
  const palette = usePalette();
  const { icon: CategoryIcon, tone } = PLACE_CATEGORY_APPEARANCE[place.category];
  const isUnavailable = isPlaceUnavailable(place);
  const colorClasses = isUnavailable ? 'border-outline bg-card' : `border-on-fill ${TONE_CLASSES[tone].fill}`;
  return (
    <Box aria-hidden className="relative h-12 w-12 p-[5px] web:block">
      <Box className="rounded-full bg-scrim/15 p-px web:block">
        <Box className={`rounded-full border-2 p-1.5 web:block ${colorClasses}`}>
          <CategoryIcon color={palette[isUnavailable ? 'meta' : 'on-fill']} size={20} />
        </Box>
      </Box>
      <StatusBadge place={place} />
    </Box>
  );
}

/** The count, inside a ring divided among the categories. */
function CountGlyph({ pins }: { pins: Pin[] }): ReactElement {
  const palette = usePalette();
  const segments = calculateCategoryRanges(pins).map(({ category, start, end }) => ({
    color: palette[PLACE_CATEGORY_APPEARANCE[category].tone],
    start,
    end,
  }));
  return <CountRing count={pins.length} fontSize={pins.length < 100 ? 16 : 11} segments={segments} />;
}

/** Memoised, so that a pan only repositions the markers. */
export const ClusterGlyph = memo(function ClusterGlyph({ cluster }: { cluster: Cluster }): ReactElement {
  return cluster.pins.length > 1 ? <CountGlyph pins={cluster.pins} /> : <PinGlyph place={cluster.place} />;
});

/** A raised pin whose tip, at the bottom centre, marks the position. */
export function SelectionGlyph({ place }: { place?: Place }): ReactElement {
  const palette = usePalette();
  const { icon, tone } = place ? PLACE_CATEGORY_APPEARANCE[place.category] : CHOSEN_POSITION_APPEARANCE;
  const isUnavailable = place !== undefined && isPlaceUnavailable(place);
  return (
    <Box aria-hidden className="relative" style={SELECTION_SIZE}>
      <Svg {...SELECTION_SIZE}>
        <Path
          d="M24 58.5C18 47 2.5 41 2.5 24a21.5 21.5 0 1 1 43 0C45.5 41 30 47 24 58.5z"
          fill={palette[isUnavailable ? 'card' : tone]}
          stroke={palette[isUnavailable ? 'outline' : 'on-fill']}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      <Box className="absolute left-3 top-3">
        <Icon as={icon} color={isUnavailable ? 'meta' : 'on-fill'} size={24} />
      </Box>
      <StatusBadge place={place} />
    </Box>
  );
}

export function UserGlyph(): ReactElement {
  return (
    <Box className="h-12 w-12 items-center justify-center rounded-full bg-info/25">
      <Box className="h-5 w-5 rounded-full border-[3px] border-on-fill bg-info" />
    </Box>
  );
}
