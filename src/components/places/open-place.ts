import { navigateFromRoot } from '@/lib/navigation';

export function openPlaceOnMap(placeId: string): void {
  navigateFromRoot(`/map?place=${placeId}`);
}
