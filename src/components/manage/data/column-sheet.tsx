import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkable } from '@/components/ui/checkable';
import { Icon } from '@/components/ui/icon';
import { PRESSABLE_ROW_CLASSES, RowContent, RowGroup } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ImportColumn, ImportField } from '@domain/import/schema';

interface ColumnSheetProps {
  field: ImportField;
  columns: ImportColumn[];
  selectedIndex: number | null;
  onSelect: (columnIndex: number | null) => void;
  onClose: () => void;
}

export function ColumnSheet({ field, columns, selectedIndex, onSelect, onClose }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('manageData.columns.choose', { field: t(`manageData.fields.${field}`) });
  const options = [
    ...columns.map((column, index) => ({ ...column, index })),
    { heading: t('manageData.columns.unmapped'), example: '', index: null },
  ];

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ heading, example, index }) => (
            <Checkable
              key={String(index)}
              role="radio"
              isChecked={index === selectedIndex}
              onPress={() => onSelect(index)}
              className={PRESSABLE_ROW_CLASSES}
            >
              <RowContent label={heading} description={example} />
              {index === selectedIndex ? <Icon as={Check} color="good-ink" /> : null}
            </Checkable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
