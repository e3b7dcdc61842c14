import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { i18n } from '@/lib/i18n';
import { shareText } from '@/stores/device-actions';
import { showToast } from '@/stores/toast';
import { MEMBER_LIMITS } from '@domain/members/input';

export interface OneTimeLink {
  title: string;
  instructions: string;
  url: string;
  /** The message for the recipient, which precedes `url`. */
  shareMessage: string;
}

export function describeInvitationLink(url: string, email: string, communityName: string): OneTimeLink {
  const dayCount = MEMBER_LIMITS.invitationDays;
  return {
    url,
    title: i18n.t('manage.link.invitationTitle'),
    instructions: i18n.t('manage.link.invitationInstructions', { email, dayCount }),
    shareMessage: i18n.t('manage.link.invitationMessage', { name: communityName, dayCount }),
  };
}

/** Displays an invitation or reset link, which the server stores hashed and cannot return again. */
export function LinkSheet({ link, onClose }: { link: OneTimeLink; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  async function copyLink(): Promise<void> {
    if (await setStringAsync(link.url)) showToast(t('common.copied'));
    else showToast(t('manage.link.copyFailed'), 'urgent');
  }

  return (
    <Sheet isOpen title={link.title} onClose={onClose}>
      <Text>{link.instructions}</Text>
      <Card>
        <Text selectable variant="secondary" className="text-title">
          {link.url}
        </Text>
      </Card>
      <View className="gap-2">
        <Button icon={Copy} label={t('manage.link.copy')} onPress={copyLink} />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('manage.link.share')}
          onPress={() => shareText(`${link.shareMessage}\n${link.url}`)}
        />
      </View>
    </Sheet>
  );
}
