import { z } from 'zod';

const MAX_NAME_LENGTH = 100;

/** A time in a response. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A time in a request, parsed to a Date within the range that PostgreSQL accepts. */
export const dateInputSchema = timestampSchema
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('9999-01-01T00:00:00Z')));

/** Makes a create request safe to retry. */
export const clientChosenIdSchema = z
  .uuid()
  .optional()
  .describe('Chosen by the client. A repeated id returns the existing record.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** Trimmed text whose length is counted in code points. PostgreSQL cannot store NUL. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain NUL');
}

export const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);
export const unitSchema = createTextSchema(0, MAX_NAME_LENGTH);
export const searchSchema = createTextSchema(0, MAX_NAME_LENGTH);

/** A query parameter that may be given once or several times. */
export function createRepeatableSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess((value) => [value].flat(), z.array(itemSchema));
}
