import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import type { Community } from '@domain/communities/schema';

import { BellButton } from '../bell/bell-button';
import { CommunityBadge } from '../common/community-badge';
import { ContentColumn } from '../common/content-column';
import { HeroHills } from '../common/hero-hills';
import { HeroStatusBar } from '../common/hero-status-bar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CommunitySwitcher } from './community-switcher';

/** The masthead stays on screen, so its text grows only a little. The switcher shows the same text in full. */
const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_BADGE = 360;

export function Masthead({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_WIDTH_FOR_BADGE;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <View className="bg-hero">
      <HeroStatusBar />
      <HeroHills />
      <ContentColumn width="wide" className={`flex-row items-center gap-2 ${isWideScreen ? 'py-6' : 'pb-5 pt-4'}`}>
        {/* Screen readers ignore a heading inside a button, so the heading encloses it. */}
        <View role="heading" aria-level={1} className="flex-1 flex-row">
          <Pressable
            role="button"
            onPress={() => setIsSwitcherOpen(true)}
            className={`shrink flex-row items-center rounded-xl active:opacity-70 ${isWideScreen ? 'gap-5' : 'gap-3'}`}
          >
            {hasBadge ? <CommunityBadge community={community} size={isWideScreen ? 'large' : 'medium'} /> : null}
            <View className="shrink">
              <View className="flex-row items-center gap-1.5">
                <Text
                  variant="display"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  className={`shrink text-on-hero ${isWideScreen ? '' : 'text-[24px] leading-[28px]'}`}
                >
                  {community.name}
                </Text>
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
        <BellButton maxFontScale={MAX_FONT_SCALE} />
      </ContentColumn>
      {isSwitcherOpen ? (
        <CommunitySwitcher currentCommunity={community} onClose={() => setIsSwitcherOpen(false)} />
      ) : null}
    </View>
  );
}
