import { ApiError, idSchema } from '@identity-check/common';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from './tables';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

function readCursor(cursor: string): [time: number, id: string] {
  const [, time, id = ''] = /^(\d{1,15})_(.*)$/.exec(cursor) ?? [];
  if (!idSchema.safeParse(id).success) throw new ApiError('invalid', 'cursor: not one of ours');
  return [Number(time), id];
}

/** One page of `query`, newest first by the column `time`. Throws `invalid` on a bad cursor. */
export async function readPage<
  Table extends keyof Tables,
  Time extends string,
  Row extends { id: string } & Record<Time, number>,
  Item,
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  time: Time,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<{ items: Item[]; next: string | null }> {
  const column = sql.ref(time);
  const rest = cursor
    ? query.where(sql<boolean>`(${column}, id) < (${sql.join(readCursor(cursor))})`)
    : query;
  const rows = (await rest
    .orderBy(column, 'desc')
    .orderBy(sql.ref('id'), 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last ? `${last[time]}_${last.id}` : null,
  };
}
