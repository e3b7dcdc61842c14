import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';

import { Box } from './box';
import { Chip, type ChipOption } from './chip';
import { ScrollBox } from './scroll-box';

export interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` is for filters and runs to the screen's edges; `wrap` is for forms. */
  layout?: 'scroll' | 'wrap';
}

/** A single choice among chips. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>): ReactElement {
  const isWideScreen = useIsWideScreen();
  const handleSelect = useLatestCallback(onChange);

  const chips = options.map((option) => (
    <Chip key={option.value} {...option} isSelected={option.value === value} onSelect={handleSelect} />
  ));

  // A mouse cannot easily scroll sideways.
  if (layout === 'wrap' || isWideScreen) {
    return (
      <Box role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {chips}
      </Box>
    );
  }
  return (
    <Box role="radiogroup" aria-label={label} className="-mx-4 web:[contain:content]">
      <ScrollBox isHorizontal contentClassName="gap-2 px-4">
        {chips}
      </ScrollBox>
    </Box>
  );
}
