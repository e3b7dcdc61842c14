import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/section';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { IMPORT_FIELDS, type ImportField, type ImportResult } from '@domain/import/schema';

import { ChipsField } from '../form/chips-field';
import { ColumnSheet } from './column-sheet';
import type { Importer } from './use-import';

export function ColumnsSection({ importer, result }: { importer: Importer; result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { kind, settings, changeSettings } = importer;
  const [editedField, setEditedField] = useState<ImportField | null>(null);

  const mapping = { ...result.mapping, ...settings.mapping };
  const columns = result.columns.map(({ heading, example }, index) => ({
    heading: heading || t('manageData.columns.untitled', { number: index + 1 }),
    example,
  }));
  const unusedHeadings = columns
    .filter(({ example }, index) => example && !Object.values(mapping).includes(index))
    .map(({ heading }) => heading);

  function describeMatch(field: ImportField): string {
    const column = columns[mapping[field] ?? -1];
    if (!column) return t('manageData.columns.unmapped');
    return column.example ? t('manageData.columns.withExample', column) : column.heading;
  }

  function selectColumn(field: ImportField, columnIndex: number | null): void {
    changeSettings({ mapping: { ...settings.mapping, [field]: columnIndex }, confirmDistance: false });
    setEditedField(null);
  }

  return (
    <Section title={t('manageData.columns.title')}>
      <Text variant="secondary">
        {result.headerRow
          ? t('manageData.columns.descriptionWithRow', { row: result.headerRow })
          : t('manageData.columns.description')}
      </Text>
      {result.sheets.length > 1 ? (
        <ChipsField
          label={t('manageData.columns.sheet')}
          options={result.sheets.map((value) => ({ value, label: value }))}
          value={settings.sheet || result.sheet}
          onChange={(sheet) => changeSettings({ sheet, mapping: {}, confirmDistance: false })}
        />
      ) : null}
      <RowGroup>
        {IMPORT_FIELDS[kind].map((field) => (
          <ListRow
            key={field}
            label={t(`manageData.fields.${field}`)}
            description={describeMatch(field)}
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {unusedHeadings.length > 0 ? (
        <Text variant="secondary" numberOfLines={4}>
          {t('manageData.columns.unused', { headings: unusedHeadings.join(', ') })}
        </Text>
      ) : null}
      {editedField ? (
        <ColumnSheet
          field={editedField}
          columns={columns}
          selectedIndex={mapping[editedField] ?? null}
          onSelect={(columnIndex) => selectColumn(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      ) : null}
    </Section>
  );
}
