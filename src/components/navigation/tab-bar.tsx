import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { AlertBadge } from './alert-badge';
import { TAB_DESTINATIONS } from './destinations';

export function TabBar({ activePath }: { activePath: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('common.navigation.label')}
      className="border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-reading flex-row self-center">
        {TAB_DESTINATIONS.map(({ labelKey, path, icon }) => {
          const isActive = path === activePath;
          const label = t(`common.navigation.${labelKey}`);
          return (
            <Pressable
              key={path}
              role="tab"
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => router.navigate(path)}
              className="min-h-16 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
            >
              <View
                className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${isActive ? 'bg-primary' : 'bg-card'}`}
              >
                <Icon as={icon} color={isActive ? 'on-primary' : 'meta'} size={22} />
              </View>
              {/* Five labels must share the narrowest screen, so they scale only a little. */}
              <Text
                variant={isActive ? 'caption' : 'secondary'}
                maxFontSizeMultiplier={1.2}
                className={`text-[13px] leading-[18px] ${isActive ? 'text-title' : ''}`}
              >
                {label}
              </Text>
              {path === '/' && !isActive ? <AlertBadge className="absolute left-1/2 top-0.5 ml-1.5" /> : null}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
