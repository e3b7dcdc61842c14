import { i18n } from '@/lib/i18n';
import { openExternalUrl } from '@/services/external-links';
import { shareOrCopyText } from '@/services/text-sharing';
import { buildTelUrl } from '@domain/contacts/phone-number';

import { showToast } from './toast';

// Each action opens another app and reports a failure as a toast.

export function openLink(url: string): void {
  openExternalUrl(url).catch(() => showToast(i18n.t('common.linkFailed'), 'urgent'));
}

export function callPhoneNumber(phone: string): void {
  openExternalUrl(buildTelUrl(phone)).catch(() => showToast(i18n.t('common.callFailed', { phone }), 'urgent'));
}

export function shareText(text: string): void {
  shareOrCopyText(text).then(
    (outcome) => {
      if (outcome === 'copied') showToast(i18n.t('common.copied'));
    },
    () => showToast(i18n.t('common.shareFailed'), 'urgent')
  );
}
