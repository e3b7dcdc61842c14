import type { Account } from '@domain/accounts/schema';
import { communityCreateSchema } from '@domain/communities/input';
import { hashPassword } from '@server/accounts/password-hash';
import { getAccount, grantOperatorRole, insertAccount } from '@server/accounts/store';
import { createCommunity } from '@server/communities/service';
import type { ServerContext } from '@server/context';
import { createServer } from '@server/create-server';
import { acceptInvitation, inviteMember } from '@server/members/invitations';
import { saveOutline } from '@server/outline/store';
import { loadSettings } from '@server/settings';

import logins from '../../logins.json';
import type { DemoCommunity } from '../demo/demo-community';
import { GLENORRIN } from '../demo/glenorrin/community';
import { GLENORRIN_OUTLINE } from '../demo/glenorrin/outline';
import { PORT_NA_RON } from '../demo/port-na-ron';
import { TEST_VILLAGE } from '../demo/test-village';
import { insertContent } from './insert-content';
import { type RenderedImages, renderImages } from './render-images';
import { renderOutline } from './render-outline';

// No test login belongs to Port na Rón. Its admin stays invited.
const INVITED_ADMIN_EMAIL = 'harbour@example.org';

interface Managers {
  admin: Account;
  editor: Account;
}

export function acceptInvitationUrl(
  context: ServerContext,
  invitationUrl: string,
  account: Pick<Account, 'id' | 'email'>
): void {
  acceptInvitation(context, new URL(invitationUrl).hash.slice(1), account);
}

/** Returns the community's ID. */
function insertCommunity(
  context: ServerContext,
  demo: DemoCommunity,
  images: RenderedImages,
  managers?: Managers
): string {
  const input = communityCreateSchema.parse({
    ...demo.details,
    adminEmail: managers?.admin.email ?? INVITED_ADMIN_EMAIL,
  });
  const { invitationUrl, ...community } = createCommunity(context, input);
  if (managers) {
    const invitedEditor = inviteMember(context, community.id, { invitedEmail: managers.editor.email, role: 'editor' });
    acceptInvitationUrl(context, invitationUrl, managers.admin);
    acceptInvitationUrl(context, invitedEditor.invitationUrl, managers.editor);
  }
  insertContent({ context, community, images, accountId: managers?.editor.id ?? null }, demo);
  return community.id;
}

/** Adds the demo communities and test logins, unless the database already holds an account or a community. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  const { database } = context;
  if (database.hasRow('SELECT 1 FROM accounts UNION ALL SELECT 1 FROM communities')) return;

  const [images, outline, operatorHash, adminHash, editorHash] = await Promise.all([
    renderImages([TEST_VILLAGE, GLENORRIN, PORT_NA_RON]),
    renderOutline(GLENORRIN.details, GLENORRIN_OUTLINE),
    hashPassword(logins.operator.password),
    hashPassword(logins.admin.password),
    hashPassword(logins.editor.password),
  ]);

  // One transaction, so an interrupted seed leaves the database empty and the next start seeds it again.
  database.runTransaction(() => {
    grantOperatorRole(database, insertAccount(database, logins.operator.email, operatorHash));
    const managers = {
      admin: getAccount(database, insertAccount(database, logins.admin.email, adminHash)),
      editor: getAccount(database, insertAccount(database, logins.editor.email, editorHash)),
    };
    insertCommunity(context, TEST_VILLAGE, images, managers);
    const glenorrinId = insertCommunity(context, GLENORRIN, images, managers);
    saveOutline(context, glenorrinId, outline);
    insertCommunity(context, PORT_NA_RON, images);
  });
}

/** Seeds the database in `dataDirectory` and closes it, so that the directory can be copied as a template. */
export async function seedDemoContent(dataDirectory: string, now: () => number = Date.now): Promise<void> {
  const server = createServer(loadSettings({ DATA_DIR: dataDirectory }), { now });
  try {
    await seedDatabase(server.context);
  } finally {
    server.close();
  }
}
