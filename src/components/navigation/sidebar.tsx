import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '../common/brand-mark';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The wide screen's navigation column. */
export function Sidebar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={label}
      className="w-[15.5rem] max-w-[35%] border-r border-divider bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-1 px-3 pb-3">
        <View className="mb-2 min-h-16 flex-row items-center gap-3 px-2">
          <BrandMark size={36} />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

interface SidebarItemProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  trailing?: ReactNode;
}

export function SidebarItem({ icon, label, onPress, isActive = false, trailing }: SidebarItemProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 rounded-lg px-3 py-2 active:opacity-70 ${isActive ? 'bg-neutral-tint' : 'bg-card web:hover:bg-hover'}`}
    >
      <Icon as={icon} color={isActive ? 'title' : 'meta'} />
      <Text variant={isActive ? 'label' : 'body'} className="flex-1">
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}

export function SidebarDivider(): ReactElement {
  return <View className="mx-3 my-2 h-px bg-divider" />;
}
