import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. An empty variable counts as absent. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const definedEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Returns undefined when no variable of the group is set; throws when only some are. */
export function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | undefined {
  const isAnyVariableSet = Object.keys(schema.shape).some(
    (name) => environment[name],
  );
  return isAnyVariableSet ? parseEnvironment(schema, environment) : undefined;
}
