import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_APPEARANCE } from '@/components/places/place-appearance';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ListRow, type RowContentProps, RowGroup } from '@/components/ui/list-row';
import { i18n } from '@/lib/i18n';
import { type ImportedItem, type ImportProblem, type ImportResult, ROW_OUTCOMES } from '@domain/import/schema';
import { formatCoordinates } from '@domain/places/parse-coordinates';

import { SECTIONS } from '../shell/sections';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 50;

const GROUP_NAMES = ['problems', ...ROW_OUTCOMES, 'flagged'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

function listGroupEntries({ items, problems }: ImportResult, groupName: GroupName): (ImportedItem | ImportProblem)[] {
  if (groupName === 'problems') return problems;
  return items.filter(({ outcome, note }) => (groupName === 'flagged' ? note : outcome === groupName));
}

function describeEntry(entry: ImportedItem | ImportProblem, { headerRow }: ImportResult): RowContentProps {
  const rowLabel = i18n.t(headerRow === null ? 'manageData.preview.feature' : 'manageData.preview.row', {
    row: entry.row,
  });
  if ('message' in entry) {
    const tone = entry.code === 'place_too_far' ? 'warning' : 'urgent';
    return { icon: CircleAlert, tone, label: rowLabel, description: entry.message };
  }

  const isPlace = 'lat' in entry;
  const { icon, tone } = isPlace ? PLACE_CATEGORY_APPEARANCE[entry.category] : SECTIONS.contacts;
  const details = isPlace
    ? [
        i18n.t(`labels.placeCategory.${entry.category}`),
        formatCoordinates(entry),
        entry.openingHours,
        entry.accessNotes,
      ]
    : [entry.category, entry.phone, entry.web, entry.description];
  const summary = [rowLabel, ...details].filter(Boolean).join(' · ');
  return { icon, tone, label: entry.name, description: entry.note ? `${summary}\n${entry.note}` : summary };
}

/** The problems and rows of a preview, filtered by what saving would do with them. */
export function PreviewRows({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState<GroupName>();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);

  const groups = GROUP_NAMES.map((name) => ({ name, entries: listGroupEntries(result, name) })).filter(
    ({ entries }) => entries.length > 0
  );
  const selectedGroup = groups.find(({ name }) => name === selectedName) ?? groups[0];
  const selectedEntries = selectedGroup?.entries ?? [];

  return (
    <>
      <ChipGroup
        label={t('manageData.preview.filter')}
        options={groups.map(({ name, entries }) => ({
          value: name,
          label: t(`manageData.groups.${name}`),
          count: entries.length,
        }))}
        value={selectedGroup?.name}
        onChange={setSelectedName}
      />
      <RowGroup>
        {selectedEntries.slice(0, visibleCount).map((entry, index) => (
          <ListRow key={index} {...describeEntry(entry, result)} />
        ))}
      </RowGroup>
      {selectedEntries.length > visibleCount ? (
        <Button
          variant="tinted"
          label={t('manageData.preview.showMore')}
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
        />
      ) : null}
    </>
  );
}
