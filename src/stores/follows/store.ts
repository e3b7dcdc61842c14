import { z } from 'zod/v3';
import { create } from 'zustand';

import { listStoredKeys, readStoredValue, removeStoredValues, storage, writeStoredValue } from '@/lib/storage';
import { writeEssentialValue } from '@/services/content-cache';
import { idSchema, timestampSchema } from '@domain/common/schema';
import { communitySchema } from '@domain/communities/schema';

import { registerStoreReload, saveUserChange } from '../common/persisted-store';

// One key per community, so a damaged entry costs only that community.
const FOLLOW_KEY_PREFIX = 'follow/';
const SELECTED_ID_KEY = 'selected-community';

const followSchema = z.object({
  communityId: idSchema,
  /** On the server's clock, so that it compares with an alert's `sentAt`. */
  followedAt: timestampSchema,
  alertsOn: z.boolean(),
  newsOn: z.boolean(),
  community: communitySchema,
  communityRevision: z.string().nullable(),
  /** The server reported the community deleted. Its saved content stays until the user unfollows. */
  isDeleted: z.boolean(),
});

export type FollowedCommunity = z.infer<typeof followSchema>;

interface FollowsState {
  /** Oldest first. */
  follows: FollowedCommunity[];
  selectedId: string | undefined;
}

function loadFollowsState(): FollowsState {
  const follows = listStoredKeys(FOLLOW_KEY_PREFIX)
    .flatMap((key) => readStoredValue(key, followSchema) ?? [])
    .sort((first, second) => Date.parse(first.followedAt) - Date.parse(second.followedAt));
  return { follows, selectedId: readStoredValue(SELECTED_ID_KEY, idSchema) };
}

export const useFollowsStore = create<FollowsState>(loadFollowsState);

/** Communities whose latest follow state exists only in memory, because storage was full. */
const unsavedIds = new Set<string>();

registerStoreReload(FOLLOW_KEY_PREFIX, (changedKey) => {
  const { follows, selectedId } = loadFollowsState();
  // Another tab's selection must not switch the community that this tab shows.
  useFollowsStore.setState(changedKey ? { follows } : { follows, selectedId });
});

function saveFollow(follow: FollowedCommunity, writeValue = saveUserChange): void {
  if (writeValue(FOLLOW_KEY_PREFIX + follow.communityId, follow)) unsavedIds.delete(follow.communityId);
  else unsavedIds.add(follow.communityId);
}

/** Silently retries a save that failed. Without its follow, saved content is not loaded at the next launch. */
export function retryFollowSave(communityId: string): void {
  const follow = getFollow(communityId);
  if (follow && unsavedIds.has(communityId)) saveFollow(follow, writeEssentialValue);
}

/** Calls `listener` after an unfollow in any tab. A follow that is stored but unreadable does not count as one. */
export function subscribeToUnfollows(listener: (communityId: string) => void): void {
  useFollowsStore.subscribe((_state, previousState) => {
    for (const { communityId } of previousState.follows) {
      if (!getFollow(communityId) && !storage.contains(FOLLOW_KEY_PREFIX + communityId)) listener(communityId);
    }
  });
}

export function getFollows(): FollowedCommunity[] {
  return useFollowsStore.getState().follows;
}

export function getFollow(communityId: string): FollowedCommunity | undefined {
  return getFollows().find((follow) => follow.communityId === communityId);
}

export function addFollow(follow: FollowedCommunity): void {
  saveFollow(follow);
  useFollowsStore.setState({ follows: [...getFollows(), follow] });
}

/** Does nothing if `communityId` is not followed. */
export function updateFollow(communityId: string, changes: Partial<Omit<FollowedCommunity, 'communityId'>>): void {
  const previous = getFollow(communityId);
  if (!previous) return;
  const updated = { ...previous, ...changes };
  saveFollow(updated);
  useFollowsStore.setState({ follows: getFollows().map((follow) => (follow === previous ? updated : follow)) });
}

export function removeFollow(communityId: string): void {
  removeStoredValues(FOLLOW_KEY_PREFIX + communityId);
  if (useFollowsStore.getState().selectedId === communityId) removeStoredValues(SELECTED_ID_KEY);
  useFollowsStore.setState({ follows: getFollows().filter((follow) => follow.communityId !== communityId) });
}

export function selectCommunity(communityId: string): void {
  writeStoredValue(SELECTED_ID_KEY, communityId);
  useFollowsStore.setState({ selectedId: communityId });
}

export function useFollow(communityId: string | undefined): FollowedCommunity | undefined {
  return useFollowsStore(({ follows }) => follows.find((follow) => follow.communityId === communityId));
}

/** The community that the tabs show, or undefined when the user follows none. */
export function useCurrentFollow(): FollowedCommunity | undefined {
  return useFollowsStore(
    ({ follows, selectedId }) => follows.find((follow) => follow.communityId === selectedId) ?? follows[0]
  );
}
