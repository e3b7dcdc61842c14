import { JOIN_CODE_PREFIX, parseJoinCode } from '@domain/communities/join-code';

import { getAppServices } from './app-services';

/** `-` is never a valid slug, so the preview explains that the link is not a community code. */
const INVALID_CODE_PATH = '/join/-';

/** Maps a join link from the operating system to its preview. The router resolves `bellcote://` links itself. */
export function resolveJoinLink({ path }: { path: string }): string {
  const slug = parseJoinCode(path, getAppServices().serverUrl);
  if (slug) return `/join/${slug}`;
  return path.toLowerCase().startsWith(JOIN_CODE_PREFIX) ? INVALID_CODE_PATH : path;
}
