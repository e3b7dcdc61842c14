import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Printer from 'lucide-react-native/icons/printer';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { printEmergencySheet } from '@/stores/print-actions';
import type { Community } from '@domain/communities/schema';

import { PressableCard } from '../ui/card';
import { Decoration } from '../ui/compact-layout';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

function EmergencyLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableCard
      className="flex-row items-center gap-3 rounded-xl border-urgent-ink/30 bg-urgent-tint"
      onPress={() => router.push('/emergency')}
    >
      <Decoration>
        <View className="h-12 w-12 items-center justify-center rounded-xl bg-urgent">
          <Icon as={Siren} color="on-fill" size={24} />
        </View>
      </Decoration>
      <View className="flex-1">
        <Text variant="cardTitle" className="text-urgent-ink">
          {t('emergency.title')}
        </Text>
        <Text variant="secondary" className="text-body">
          {t('prepare.emergencyDescription')}
        </Text>
      </View>
      <Icon as={ChevronRight} color="urgent-ink" />
    </PressableCard>
  );
}

function LinkTile({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => void }): ReactElement {
  return (
    <PressableCard
      className="min-h-12 shrink grow flex-row items-center justify-center gap-2 px-3 py-2"
      onPress={onPress}
    >
      <Decoration>
        <Icon as={icon} color="neutral-ink" />
      </Decoration>
      <Text variant="label" className="shrink text-center">
        {label}
      </Text>
    </PressableCard>
  );
}

export function PrepareLinks({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <EmergencyLink />
      <View className="flex-row flex-wrap gap-3">
        <LinkTile icon={BookUser} label={t('common.navigation.contacts')} onPress={() => router.push('/contacts')} />
        <LinkTile
          icon={ClipboardList}
          label={t('household.title')}
          onPress={() => router.push('/prepare/household-plan')}
        />
        <LinkTile icon={Printer} label={t('prepare.printSheet')} onPress={() => printEmergencySheet(community)} />
      </View>
    </View>
  );
}
