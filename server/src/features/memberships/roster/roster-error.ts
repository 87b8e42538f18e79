export type RosterErrorReason =
  | 'unsupported_format'
  | 'unclosed_quote'
  | 'too_many_cells'
  | 'no_email_column'
  | 'no_people'
  | 'too_many_people'
  | 'too_large_to_read';

/** The file cannot be read as a roster. `reason` selects the app's message. */
export class RosterError extends Error {
  constructor(
    readonly reason: RosterErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'RosterError';
  }
}
