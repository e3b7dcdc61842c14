import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';

import { BrandMark } from '../common/brand-mark';
import { ContentColumn } from '../common/content-column';
import { HeroStatusBar } from '../common/hero-status-bar';
import { ScreenFrame } from '../common/screen-frame';
import { Button } from '../ui/button';
import { ListRow, RowGroup } from '../ui/list-row';
import { Heading, Text } from '../ui/text';
import { ScanButton, SearchButton } from './join-buttons';
import { VillageIllustration } from './village-illustration';

/** Fractions of the window's height, which keep "Scan QR" in view on a small phone. */
const ILLUSTRATION_HEIGHT_RATIOS = { narrow: 0.23, wide: 0.44 };
/** The headline is already large. At 200% it would push every action off the screen. */
const HEADLINE_MAX_FONT_SCALE = 1.2;

function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const { height } = useWindowDimensions();
  return (
    <View className={`bg-hero ${isWideScreen ? 'w-[56%]' : 'grow'}`}>
      <ContentColumn
        width={isWideScreen ? 'reading' : 'narrow'}
        className={`grow gap-4 ${isWideScreen ? 'px-14 pt-10' : 'pt-5'}`}
      >
        <View className="flex-row items-center gap-3">
          <BrandMark size={40} />
          <Text variant="heading" className="shrink text-on-hero">
            {t('common.appName')}
          </Text>
        </View>
        <View className="grow justify-center gap-2">
          <Heading
            level={1}
            variant="display"
            maxFontSizeMultiplier={HEADLINE_MAX_FONT_SCALE}
            className={`text-on-hero ${isWideScreen ? 'text-5xl leading-[3.5rem]' : 'text-[32px] leading-[38px]'}`}
          >
            {t('join.welcome.headline')}
          </Heading>
          <Text variant={isWideScreen ? 'large' : 'body'} className="max-w-dialog text-on-hero-muted">
            {t('join.welcome.introduction')}
          </Text>
        </View>
      </ContentColumn>
      <VillageIllustration
        height={Math.round(height * ILLUSTRATION_HEIGHT_RATIOS[isWideScreen ? 'wide' : 'narrow'])}
        groundColor={isWideScreen ? 'hero-deep' : 'page'}
      />
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWideScreen = useIsWideScreen();
  return (
    <ScreenFrame title={t('join.welcome.title')} header={<HeroStatusBar />}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className={`grow ${isWideScreen ? 'flex-row' : ''}`}>
          <WelcomeHero />
          <View className={isWideScreen ? 'flex-1 justify-center px-6' : ''} style={{ paddingBottom: insets.bottom }}>
            <ContentColumn width="narrow" className="gap-3 pb-2 pt-3">
              <View className="pb-1">
                <Heading variant={isWideScreen ? 'title' : 'heading'}>{t('join.welcome.findTitle')}</Heading>
                <Text variant="secondary">{t('join.welcome.findMessage')}</Text>
              </View>
              <ScanButton size="large" />
              <SearchButton variant="secondary" className="min-h-14" />
              <RowGroup>
                <ListRow
                  icon={Siren}
                  tone="urgent"
                  label={t('common.navigation.emergency')}
                  description={t('join.welcome.disclaimer')}
                  onPress={() => router.navigate('/emergency')}
                />
              </RowGroup>
              <Button variant="ghost" label={t('join.managerSignIn')} onPress={() => router.navigate('/manage')} />
            </ContentColumn>
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
