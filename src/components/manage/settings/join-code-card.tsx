import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { HeroHills } from '@/components/common/hero-hills';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { getAppServices } from '@/services/app-services';
import { printHtml } from '@/services/printing';
import { shareQrCard } from '@/services/qr-sharing';
import { buildJoinCode } from '@domain/communities/join-code';
import type { Community } from '@domain/communities/schema';

import { useAsyncAction } from '../common/use-async-action';
import { buildJoinPoster } from './join-poster';

const QR_CODE_SIZE = 184;

export function JoinCodeCard({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const code = buildJoinCode(community.slug);
  const caption = t('manage.settings.qrCaption');
  const shareProps = useAsyncAction(() =>
    shareQrCard({ viewRef, code, title: community.name, caption, fileName: `join-${community.slug}` })
  );
  const printProps = useAsyncAction(async () =>
    printHtml(await buildJoinPoster(community, getAppServices().serverUrl))
  );

  return (
    <Card className="flex-row flex-wrap rounded-xl p-0">
      <View className="shrink grow basis-72 items-center justify-center bg-hero px-4 py-6">
        <HeroHills />
        <View className="w-64 max-w-full overflow-hidden rounded-2xl">
          {/* White in both themes, as scanners require. Android cannot capture a collapsed view. */}
          <View ref={viewRef} collapsable={false} className="items-center gap-5 bg-on-fill p-4">
            <Text variant="cardTitle" className="max-w-full text-center text-scrim">
              {community.name}
            </Text>
            <View accessible role="img" aria-label={t('manage.settings.qrLabel', { name: community.name })}>
              <QRCode value={code} size={QR_CODE_SIZE} />
            </View>
            <Text variant="secondary" className="text-center text-neutral">
              {caption}
            </Text>
          </View>
        </View>
      </View>
      <View className="shrink grow basis-[18rem] justify-center gap-4 p-5">
        <View className="gap-1">
          <Heading>{t('manage.settings.joinTitle')}</Heading>
          <Text>{t('manage.settings.joinHint')}</Text>
        </View>
        <View className="gap-2">
          <Button icon={Printer} label={t('manage.settings.printPoster')} {...printProps} />
          <Button variant="secondary" icon={Share2} label={t('manage.settings.shareImage')} {...shareProps} />
        </View>
      </View>
    </Card>
  );
}
