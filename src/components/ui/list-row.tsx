import type { LucideIcon } from 'lucide-react-native';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';

import type { Tone } from '@domain/common/palette';

import { BasePressable } from './base-pressable';
import { Box } from './box';
import { Card } from './card';
import { Decoration } from './compact-layout';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { ChevronRight } from './item-icons';
import { Text } from './text';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
export const PRESSABLE_ROW_CLASSES = `${ROW_CLASSES} active:opacity-70 web:hover:bg-hover`;

export interface RowContentProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
}

export function RowContent({ label, description, icon, tone, leading }: RowContentProps): ReactElement {
  return (
    <>
      {icon ? <IconTile icon={icon} tone={tone} size="small" /> : <Decoration>{leading}</Decoration>}
      <Box className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </Box>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
}

export function ListRow({ onPress, ...contentProps }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <Box className={ROW_CLASSES}>
        <RowContent {...contentProps} />
      </Box>
    );
  }
  return (
    <BasePressable role="button" onPress={() => onPress()} className={PRESSABLE_ROW_CLASSES}>
      <RowContent {...contentProps} />
      <Icon as={ChevronRight} />
    </BasePressable>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="p-0">
      {rows.map((row, index) => (
        <Box key={row.key} className={`border-divider ${index > 0 ? 'border-t' : ''}`}>
          {row}
        </Box>
      ))}
    </Card>
  );
}
