import { DEFAULT_ICON_BY_KIND, type GuidanceInput, guidanceInputSchema } from '@domain/guidance/input';
import { type GuidanceTopic, guidanceTopicSchema } from '@domain/guidance/schema';

import type { ContentDefinition } from '../content/definition';
import { getNextSortOrder } from '../content/ordering';
import { guidanceTable } from './table';

export const guidanceDefinition: ContentDefinition<GuidanceTopic, GuidanceInput> = {
  table: guidanceTable,
  itemSchema: guidanceTopicSchema,
  inputSchema: guidanceInputSchema,

  buildItem: ({ context, community, input, existing }, base) => ({
    ...input,
    ...base,
    icon: input.icon ?? existing?.icon ?? DEFAULT_ICON_BY_KIND[input.kind],
    sortOrder: existing?.sortOrder ?? getNextSortOrder(context.database, 'guidance', community.id),
  }),
};
