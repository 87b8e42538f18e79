import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { createFieldError } from './api-error.js';
import { dateInputSchema } from './schemas.js';

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Builds a page from `rows`, which the caller selects with a limit of `limit + 1`. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

/** Returns the sort key that createPage encoded in `cursor`. */
export function decodeCursor<Schema extends z.ZodType>(
  sortKeySchema: Schema,
  cursor: string,
): z.output<Schema> {
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldError(
      'cursor',
      'invalid_format',
      'cursor must be a nextCursor returned by this operation',
    );
  }
}

const timeSortKeySchema = z.tuple([dateInputSchema, z.guid()]);

/** The condition for the next page of a list sorted by (time, id), descending. */
export function isBeforeCursor(
  timeColumn: Column,
  idColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const [time, id] = decodeCursor(timeSortKeySchema, cursor);
  return sql`(${timeColumn}, ${idColumn}) < (${time.toISOString()}, ${id})`;
}
