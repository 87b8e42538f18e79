import { readFileSync } from 'node:fs';

/** Reads and parses the file that an environment variable names. */
export function parseKeyFile<Variable extends string, Value>(
  group: Record<Variable, string>,
  variable: Variable,
  { format, parse }: { format: string; parse: (text: string) => Value },
): Value {
  try {
    return parse(readFileSync(group[variable], 'utf8'));
  } catch {
    // The cause is omitted because a parser's message can quote key material.
    throw new Error(
      `${variable} (${group[variable]}) must be a readable file that holds ${format}`,
    );
  }
}
