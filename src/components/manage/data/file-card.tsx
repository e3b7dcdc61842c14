import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { IMPORT_KINDS, IMPORT_LIMITS } from '@domain/import/schema';

import { ActionButton } from '../common/action-button';
import { FormCard } from '../form/form-card';
import { SECTIONS } from '../shell/sections';
import { DefaultCategoryField } from './default-category-field';
import type { Importer } from './use-import';

export function FileCard({ importer }: { importer: Importer }): ReactElement {
  const { t } = useTranslation();
  const { kind, file, settings, selectKind, changeSettings, chooseFile, cancelImport } = importer;
  return (
    <FormCard title={t('manageData.file.title')} description={file ? undefined : t('manageData.file.description')}>
      <ChipGroup
        layout="wrap"
        label={t('manageData.file.kind')}
        options={IMPORT_KINDS.map((value) => ({
          value,
          label: t(`manage.sections.${value}`),
          icon: SECTIONS[value].icon,
        }))}
        value={kind}
        onChange={selectKind}
      />
      {file ? (
        <View className="gap-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={FileSpreadsheet} tone="good" size="small" />
            <Text variant="label" className="flex-1">
              {file.name}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <ActionButton variant="secondary" label={t('manageData.file.replace')} onPress={chooseFile} />
            <Button variant="ghost" label={t('common.cancel')} onPress={cancelImport} />
          </View>
          <DefaultCategoryField
            kind={kind}
            value={settings.category}
            onChange={(category) => changeSettings({ category })}
          />
        </View>
      ) : (
        <View className="items-center gap-3 rounded-xl bg-page px-3 py-6">
          <IconTile icon={FileSpreadsheet} tone="good" />
          <Text className="w-full max-w-md text-center">{t(`manageData.file.${kind}`)}</Text>
          <ActionButton icon={FileUp} label={t('manageData.file.choose')} onPress={chooseFile} />
          <Text variant="secondary" className="text-center">
            {t('manageData.file.limits', IMPORT_LIMITS)}
          </Text>
        </View>
      )}
    </FormCard>
  );
}
