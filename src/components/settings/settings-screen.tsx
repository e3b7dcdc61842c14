import Constants from 'expo-constants';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setThemePreference, THEME_PREFERENCES, useThemeStore } from '@/stores/theme';

import { BrandMark } from '../common/brand-mark';
import { Screen } from '../common/screen';
import { Section } from '../common/section';
import { ChipGroup } from '../ui/chip-group';
import { ListRow, RowGroup } from '../ui/list-row';
import { Text } from '../ui/text';
import { EraseDataRow } from './erase-data-row';
import { FollowedCommunities } from './followed-communities';
import { PrivacySummary } from './privacy-summary';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const themePreference = useThemeStore((state) => state.preference);
  return (
    <Screen title={t('common.navigation.settings')} backHref="/">
      <FollowedCommunities />
      <Section title={t('settings.theme.title')}>
        <ChipGroup
          layout="wrap"
          label={t('settings.theme.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Section>
      <View className="gap-3">
        <PrivacySummary />
        <RowGroup>
          <EraseDataRow />
        </RowGroup>
      </View>
      <Section title={t('settings.managers.title')}>
        <RowGroup>
          <ListRow
            icon={KeyRound}
            label={t('join.managerSignIn')}
            description={t('settings.managers.description')}
            onPress={() => router.navigate('/manage')}
          />
        </RowGroup>
      </Section>
      <View className="items-center gap-2">
        <BrandMark size={40} />
        <Text variant="secondary" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
