import { CONTACT_LIMITS } from '@domain/contacts/input';
import type { Contact } from '@domain/contacts/schema';

import { type ContentTable, ITEM_COLUMNS } from '../content/table';

export const contactsTable: ContentTable<Contact> = {
  kind: 'contacts',
  columns: `${ITEM_COLUMNS}, name, category, phone, web, description, sort_order AS sortOrder`,
  upsertSql: `
    INSERT INTO contacts (id, community_id, version, updated_at, name, category, phone, web, description, sort_order)
    VALUES (@id, @communityId, @version, @updatedAt, @name, @category, @phone, @web, @description, @sortOrder)
    ON CONFLICT (id) DO UPDATE SET version = @version, updated_at = @updatedAt, name = @name, category = @category,
      phone = @phone, web = @web, description = @description, sort_order = @sortOrder`,
  searchExpression: "concat_ws(' ', name, category, phone, description)",
  defaultOrder: { condition: 'TRUE', sortKey: 'sort_order', direction: 'ASC' },
  limit: { maxCount: CONTACT_LIMITS.count, condition: 'TRUE', noun: 'contact' },
};
