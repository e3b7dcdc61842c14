import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { type Bounds, createBounds, type Size } from '@domain/map/bounds';
import { calculateGridMetres, MAX_GRID_PIXELS } from '@domain/map/camera';
import { estimateTextWidth } from '@domain/map/label-text';

import { formatDistance } from '../../places/place-text';
import { Path, Svg } from '../../ui/svg';
import { FixedText } from '../fixed-text';

const CREDIT_FONT_SIZE = 11;

/** The areas that `MapLegend` covers, in screen points. */
export function getLegendBounds(viewport: Size, credit = ''): Bounds[] {
  const { minX, minY, maxY } = createBounds(viewport);
  const creditWidth = estimateTextWidth(credit, CREDIT_FONT_SIZE);
  const creditHeight = Math.ceil(creditWidth / (viewport.width - 88)) * 18;
  return [
    { minX, minY, maxX: minX + 52, maxY: minY + 56 },
    { minX, minY: maxY - creditHeight - 36, maxX: minX + MAX_GRID_PIXELS + 16, maxY },
    { minX, minY: maxY - creditHeight - 8, maxX: minX + creditWidth + 16, maxY },
  ];
}

/** North, the scale bar and the outline's credit. */
export const MapLegend = memo(function MapLegend({ scale, credit }: { scale: number; credit?: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const gridMetres = calculateGridMetres(scale);
  const distance = formatDistance(gridMetres);

  return (
    <View className="pointer-events-none absolute bottom-2 left-3 right-16 top-3 items-start justify-between">
      <View
        accessible
        role="img"
        aria-label={t('map.northLabel')}
        className="h-10 w-10 items-center justify-center rounded-full bg-map-land/80"
      >
        <Svg width={14} height={17} viewBox="0 0 14 17">
          <Path d="M7 0 0 17l7-4z" fill={palette.title} />
          <Path d="m7 0 7 17-7-4z" fill={palette.outline} />
        </Svg>
        <FixedText fontSize={11} className="font-strong text-title">
          {t('map.north')}
        </FixedText>
      </View>
      <View className="max-w-full items-start gap-1">
        <View accessible role="img" aria-label={t('map.scaleLabel', { distance })} className="items-start">
          <FixedText fontSize={12} className="rounded-sm bg-map-land/80 px-1 font-strong text-title">
            {distance}
          </FixedText>
          <View className="h-1.5 border-2 border-t-0 border-body" style={{ width: gridMetres * scale }} />
        </View>
        {credit ? (
          <FixedText fontSize={CREDIT_FONT_SIZE} className="max-w-full rounded-sm bg-map-land/80 px-1">
            {credit}
          </FixedText>
        ) : null}
      </View>
    </View>
  );
});
