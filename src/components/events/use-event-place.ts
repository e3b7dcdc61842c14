import { useContentStore } from '@/stores/content/store';
import type { CommunityEvent } from '@domain/events/schema';
import type { Place } from '@domain/places/schema';

export function useEventPlace({ communityId, placeId }: CommunityEvent): Place | undefined {
  return useContentStore((state) =>
    placeId ? state[communityId]?.places?.data.find((place) => place.id === placeId) : undefined
  );
}
