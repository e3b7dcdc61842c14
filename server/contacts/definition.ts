import { type ContactInput, contactInputSchema } from '@domain/contacts/input';
import { type Contact, contactSchema } from '@domain/contacts/schema';

import type { ContentDefinition } from '../content/definition';
import { getNextSortOrder } from '../content/ordering';
import { contactsTable } from './table';

export const contactsDefinition: ContentDefinition<Contact, ContactInput> = {
  table: contactsTable,
  itemSchema: contactSchema,
  inputSchema: contactInputSchema,

  buildItem: ({ context, community, input, existing }, base) => ({
    ...input,
    ...base,
    sortOrder: input.sortOrder ?? existing?.sortOrder ?? getNextSortOrder(context.database, 'contacts', community.id),
  }),
};
