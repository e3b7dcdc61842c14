import { i18n } from '@/lib/i18n';
import { getAppServices } from '@/services/app-services';
import { printHtml } from '@/services/printing';
import type { TrustedHtml } from '@domain/common/html';
import { buildPublicPageUrl } from '@domain/communities/join-code';
import type { Community } from '@domain/communities/schema';
import type { PrintedPlan } from '@domain/print/household-plan';
import type * as Printouts from '@domain/print/printouts';

import { getContentEntry } from './content/store';
import { showToast } from './toast';

async function printDocument(renderDocument: (printouts: typeof Printouts) => TrustedHtml): Promise<void> {
  try {
    await printHtml(renderDocument(await import('@domain/print/printouts')));
  } catch {
    showToast(i18n.t('prepare.printFailed'), 'urgent');
  }
}

/** Prints from saved content, so it needs no connection. */
export function printEmergencySheet(community: Community): Promise<void> {
  const contacts = getContentEntry(community.id, 'contacts');
  const places = getContentEntry(community.id, 'places');
  const guidance = getContentEntry(community.id, 'guidance');
  return printDocument(({ renderEmergencySheet }) =>
    renderEmergencySheet({
      community,
      contacts: contacts?.data,
      places: places?.data,
      guidance: guidance?.data,
      syncedAt: [contacts, places, guidance].flatMap((entry) => entry?.syncedAt ?? []).sort()[0],
      publicPageUrl: buildPublicPageUrl(getAppServices().serverUrl, community.slug),
    })
  );
}

export function printHouseholdPlan(plan: PrintedPlan): Promise<void> {
  return printDocument(({ renderHouseholdPlan }) => renderHouseholdPlan(plan));
}
