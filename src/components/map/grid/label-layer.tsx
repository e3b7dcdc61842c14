import { Fragment, memo, type ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';

import { G, SvgText } from '../../ui/svg';
import { LINE_HEIGHT_RATIO, type MapLabel } from './build-labels';

/** From the middle of a line of Inter to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;
const HALO_WIDTH = 3.5;

const Label = memo(function Label({ label }: { label: MapLabel }): ReactElement {
  const { lines, fontSize, centre, angleDegrees, alignment } = label;
  const palette = usePalette();
  return (
    <G transform={`translate(${centre.x.toFixed(1)} ${centre.y.toFixed(1)}) rotate(${angleDegrees.toFixed(1)})`}>
      {lines.map(({ text, color, isStrong }, index) => {
        const textProps = {
          y: ((index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO + BASELINE_OFFSET) * fontSize,
          fontSize,
          fontFamily: isStrong ? 'Inter-SemiBold' : 'Inter-Regular',
          textAnchor: 'middle' as const,
          ...alignment,
        };
        // react-native-svg has no paint-order, so the halo is a second copy beneath the text.
        return (
          <Fragment key={index}>
            <SvgText
              {...textProps}
              fill="none"
              stroke={palette['map-land']}
              strokeWidth={HALO_WIDTH}
              strokeLinejoin="round"
            >
              {text}
            </SvgText>
            <SvgText {...textProps} fill={palette[color]}>
              {text}
            </SvgText>
          </Fragment>
        );
      })}
    </G>
  );
});

export function LabelLayer({ labels }: { labels: MapLabel[] }): ReactElement {
  return (
    <G>
      {labels.map((label) => (
        <Label key={label.key} label={label} />
      ))}
    </G>
  );
}
