import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import type { Community } from '@domain/communities/schema';

import { BellButton } from '../bell/bell-button';
import { CommunityBadge } from '../common/community-badge';
import { ContentColumn } from '../common/content-column';
import { HeroHills } from '../common/hero-hills';
import { HeroStatusBar } from '../common/hero-status-bar';
import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';
import { CommunitySwitcher } from './community-switcher';

/** The masthead stays on screen, so its text grows only a little. The switcher shows the same text in full. */
const MAX_FONT_SCALE = 1.3;

export function Masthead({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <View className="bg-hero">
      <HeroStatusBar />
      <HeroHills />
      <ContentColumn
        width="wide"
        className={`flex-row flex-wrap items-center gap-2 ${isWideScreen ? 'py-6' : 'pb-5 pt-4'}`}
      >
        {/* The basis moves the bell to its own row before the name becomes unreadable. */}
        <View className="shrink grow basis-48 flex-row">
          <Pressable
            role="button"
            onPress={() => setIsSwitcherOpen(true)}
            className={`shrink flex-row items-center rounded-xl active:opacity-70 ${isWideScreen ? 'gap-5' : 'gap-3'}`}
          >
            <CommunityBadge community={community} size={isWideScreen ? 'large' : 'medium'} />
            <View className="shrink">
              <View className="flex-row items-center gap-1.5">
                <Heading
                  level={1}
                  variant="display"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  className={`shrink text-on-hero ${isWideScreen ? '' : 'text-[24px] leading-[28px]'}`}
                >
                  {community.name}
                </Heading>
                <View role="img" aria-label={t('home.switcher.label')}>
                  <Icon as={ChevronDown} color="on-hero" />
                </View>
              </View>
              <Text
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className={`text-on-hero-muted ${isWideScreen ? '' : 'text-[14px] leading-[20px]'}`}
              >
                {community.area}
              </Text>
            </View>
          </Pressable>
        </View>
        <BellButton />
      </ContentColumn>
      {isSwitcherOpen ? (
        <CommunitySwitcher currentCommunity={community} onClose={() => setIsSwitcherOpen(false)} />
      ) : null}
    </View>
  );
}
