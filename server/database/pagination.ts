import { z } from 'zod/v3';

import { integerSchema, type Page, type Schema } from '@domain/common/schema';

import { createFieldError } from '../http/api-error';
import type { Database } from './database';

export function encodeCursor(values: (string | number)[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor<Values>(schema: Schema<Values>, cursor: string): Values {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'This page is not valid. Start again from the first page');
  }
}

/** SQL fragments that filter and sort a table. Ties are broken by insertion order. */
export interface ListOrder {
  condition: string;
  sortKey: string;
  direction: 'ASC' | 'DESC';
}

interface PageQuery extends ListOrder {
  table: string;
  columns: string;
  parameters: object;
  cursor: string | undefined;
  pageSize: number;
}

const keysetSchema = z.tuple([z.union([z.string(), z.number().finite()]), integerSchema]);

/** Keyset pagination: a page costs the same at any depth, and concurrent inserts cause no repeats or gaps. */
export function selectPage<Row>(database: Database, query: PageQuery): Page<Row> {
  const { table, columns, condition, sortKey, direction, cursor, pageSize } = query;
  const [cursorKey, cursorRowId] = cursor ? decodeCursor(keysetSchema, cursor) : [];
  const cursorCondition = cursor
    ? `(${sortKey}, rowid) ${direction === 'ASC' ? '>' : '<'} (@cursorKey, @cursorRowId)`
    : 'TRUE';
  const rows = database.selectRows<{ pageKey: string | number; pageRowId: number }>(
    `SELECT ${columns}, ${sortKey} AS pageKey, rowid AS pageRowId FROM ${table}
     WHERE (${condition}) AND ${cursorCondition}
     ORDER BY ${sortKey} ${direction}, rowid ${direction} LIMIT ${pageSize + 1}`,
    { ...query.parameters, cursorKey, cursorRowId }
  );

  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(({ pageKey, pageRowId, ...row }) => row as Row),
    nextCursor: lastRow && encodeCursor([lastRow.pageKey, lastRow.pageRowId]),
  };
}
