import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useFollowsStore } from '@/stores/follows/store';
import { closeNotificationSheet, openNotificationSheet } from '@/stores/notifications/actions';
import { useBellState, useNotificationsStore } from '@/stores/notifications/store';

import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { BELL_STYLES, BellIcon } from './bell-icon';
import { DeliverySection } from './delivery-section';
import { InstantAlertsControl } from './instant-alerts-control';
import { NotificationSwitches } from './notification-switches';
import { StatusCard } from './status-card';

/** The bell on Home's masthead, and the notification sheet that it opens. */
export function BellButton({ maxFontScale }: { maxFontScale: number }): ReactElement {
  const { t } = useTranslation();
  const bellState = useBellState();
  const isSheetOpen = useNotificationsStore((state) => state.isSheetOpen);
  const hasCommunity = useFollowsStore(({ follows }) => follows.some(({ isDeleted }) => !isDeleted));
  const { fillClass, textClass } = BELL_STYLES[bellState];

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(`bell.label.${bellState}`)}
        onPress={openNotificationSheet}
        className={`min-h-12 flex-row items-center gap-1.5 rounded-full border border-on-hero/40 px-3 py-1 active:opacity-70 web:hover:border-on-hero ${fillClass}`}
      >
        <BellIcon state={bellState} size={22} />
        <Text
          variant="label"
          maxFontSizeMultiplier={maxFontScale}
          className={`text-[16px] leading-[24px] ${textClass}`}
        >
          {t(`bell.word.${bellState}`)}
        </Text>
      </Pressable>
      <Sheet isOpen={isSheetOpen} onClose={closeNotificationSheet} title={t('bell.sheetTitle')}>
        <StatusCard />
        <InstantAlertsControl />
        {hasCommunity ? (
          <>
            <NotificationSwitches />
            <DeliverySection />
          </>
        ) : null}
      </Sheet>
    </>
  );
}
