import { ilike, type Column, type SQL } from 'drizzle-orm';

/** Case-insensitive substring match in which % and _ in `text` are literal. */
export function containsText(column: Column | SQL, text: string): SQL {
  return ilike(column, `%${text.replace(/[\\%_]/g, '\\$&')}%`);
}
