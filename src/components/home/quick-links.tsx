import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateFromRoot } from '@/lib/navigation';
import { selectCommunity } from '@/stores/follows/store';

import { PressableCard } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';

const QUICK_LINKS = [
  { key: 'emergency', icon: Siren, tone: 'urgent' },
  { key: 'prepare', icon: ShieldCheck, tone: 'good' },
  { key: 'contacts', icon: BookUser, tone: 'info' },
] as const;

/** Each tile is as wide as its text needs, so the row wraps under a large text setting. */
export function QuickLinks({ communityId }: { communityId: string }): ReactElement {
  const { t } = useTranslation();

  function openScreen(key: (typeof QUICK_LINKS)[number]['key']): void {
    selectCommunity(communityId);
    // Prepare is a tab, so it must not be stacked on the current screen.
    if (key === 'prepare') navigateFromRoot('/prepare');
    else router.navigate(`/${key}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {QUICK_LINKS.map(({ key, icon, tone }) => (
        <PressableCard
          key={key}
          onPress={() => openScreen(key)}
          className="max-w-full grow items-center gap-2 rounded-xl px-2 py-3"
        >
          <IconTile icon={icon} tone={tone} />
          <View className="max-w-full">
            <Text variant="label" className="text-center">
              {t(`common.navigation.${key}`)}
            </Text>
            <Text variant="secondary" className="text-center">
              {t(`home.links.${key}`)}
            </Text>
          </View>
        </PressableCard>
      ))}
    </View>
  );
}
