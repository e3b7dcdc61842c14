import { type ManagerAlert, managerAlertSchema } from '@domain/alerts/manager-schema';
import { createPageSchema, type Page, type Schema } from '@domain/common/schema';
import type { PlaceStatusInput } from '@domain/places/input';
import { type Place, placeSchema } from '@domain/places/schema';
import { type ContentKind, type ItemByKind, itemSchemas } from '@domain/sync/content-kinds';

import { noContentSchema } from '../stored-session';
import { sendManagerRequest } from './client';

export interface ManagedItemByKind extends Omit<ItemByKind, 'alerts'> {
  alerts: ManagerAlert;
}

export type QueryParams = Record<string, string | undefined>;

const managedItemSchemas: { [Kind in ContentKind]: Schema<ManagedItemByKind[Kind]> } = {
  ...itemSchemas,
  alerts: managerAlertSchema,
};

export function fetchManagedPage<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  params?: QueryParams
): Promise<Page<ManagedItemByKind[Kind]>> {
  const pageSchema = createPageSchema<ManagedItemByKind[Kind]>(managedItemSchemas[kind]);
  return sendManagerRequest(pageSchema, { url: `/communities/${communityId}/manage/${kind}`, params });
}

export function fetchManagedItem<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  itemId: string
): Promise<ManagedItemByKind[Kind]> {
  const url = `/communities/${communityId}/manage/${kind}/${encodeURIComponent(itemId)}`;
  return sendManagerRequest<ManagedItemByKind[Kind]>(managedItemSchemas[kind], { url });
}

export function createItem<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  data: object
): Promise<ManagedItemByKind[Kind]> {
  const url = `/communities/${communityId}/${kind}`;
  return sendManagerRequest<ManagedItemByKind[Kind]>(managedItemSchemas[kind], { method: 'POST', url, data });
}

export function updateItem<Kind extends ContentKind>(
  communityId: string,
  kind: Kind,
  itemId: string,
  data: object,
  params?: QueryParams
): Promise<ManagedItemByKind[Kind]> {
  const url = `/communities/${communityId}/${kind}/${itemId}`;
  return sendManagerRequest<ManagedItemByKind[Kind]>(managedItemSchemas[kind], { method: 'PUT', url, data, params });
}

export function deleteItem(
  communityId: string,
  kind: ContentKind,
  itemId: string,
  params?: QueryParams
): Promise<void> {
  const url = `/communities/${communityId}/${kind}/${itemId}`;
  return sendManagerRequest(noContentSchema, { method: 'DELETE', url, params });
}

export type OrderedKind = Extract<ContentKind, 'contacts' | 'guidance'>;

/** The items in `ids` swap among the positions that they already hold. */
export function reorderItems(communityId: string, kind: OrderedKind, ids: string[]): Promise<void> {
  const url = `/communities/${communityId}/${kind}/order`;
  return sendManagerRequest(noContentSchema, { method: 'PUT', url, data: { ids } });
}

export function updatePlaceStatus(place: Place, data: PlaceStatusInput): Promise<Place> {
  const url = `/communities/${place.communityId}/places/${place.id}/status`;
  return sendManagerRequest(placeSchema, { method: 'PUT', url, data });
}
