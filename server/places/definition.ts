import { getDistanceWarning, placeDeleteQuerySchema, type PlaceInput, placeInputSchema } from '@domain/places/input';
import { type Place, placeSchema } from '@domain/places/schema';

import type { ContentDefinition } from '../content/definition';
import { listItems, patchItem } from '../content/table';
import { eventsTable } from '../events/table';
import { ApiError } from '../http/api-error';
import { formatCount } from '../lib/format-count';
import { recordChange } from '../sync/revisions';
import { placesTable } from './table';

export const placesDefinition: ContentDefinition<Place, PlaceInput> = {
  table: placesTable,
  itemSchema: placeSchema,
  inputSchema: placeInputSchema,
  querySchemas: { delete: placeDeleteQuerySchema },

  buildItem({ community, input, existing }, base) {
    const isNewPosition = existing?.lat !== input.lat || existing.lng !== input.lng;
    const warning = getDistanceWarning(community, input);
    if (warning && isNewPosition && !input.confirmDistance) throw new ApiError('place_too_far', warning);
    return { status: null, statusNote: null, statusSetAt: null, ...existing, ...input, ...base };
  },

  beforeDelete({ context, community, options }, place) {
    const linkedEvents = listItems(context, eventsTable, community.id, {
      condition: 'place_id = @placeId',
      parameters: { placeId: place.id },
    });
    if (linkedEvents.length === 0) return;
    if (!options?.confirm) {
      throw new ApiError(
        'place_has_events',
        `This place is used by ${formatCount(linkedEvents.length, 'event')}, which will lose the link to the map.`
      );
    }
    for (const event of linkedEvents) {
      patchItem(context, eventsTable, event, { placeId: null, locationText: event.locationText ?? place.name });
    }
    recordChange(context, community.id, 'events');
  },
};
