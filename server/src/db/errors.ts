import pg from 'pg';

export function isUniqueViolation(
  error: unknown,
  constraintName: string,
): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === '23505' &&
    cause.constraint === constraintName
  );
}
