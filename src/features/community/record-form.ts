import type { FieldValues } from 'react-hook-form';

/**
 * The `resetOptions` of a form whose `values` are a server record: when the
 * record changes, unedited fields follow it and edited fields keep their input.
 */
export const RECORD_RESET_OPTIONS = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/** A request with these values alone cannot overwrite a concurrent change to another field. */
export function pickDirtyValues<Values extends FieldValues>(
  values: Values,
  dirtyFields: object,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => name in dirtyFields),
  ) as Partial<Values>;
}
