import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLogger } from './logger.js';

function captureLogLine(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error(
    { err: error },
    'failed',
  );
  return lines.join('');
}

describe('createLogger', () => {
  it("omits a failed query's parameters", () => {
    const error = new DrizzleQueryError(
      'select $1',
      ['SECRET_TOKEN'],
      new Error('connection lost'),
    );

    expect(captureLogLine(error)).not.toContain('SECRET_TOKEN');
  });

  it("keeps a failed query's cause", () => {
    const error = new DrizzleQueryError(
      'select $1',
      ['SECRET_TOKEN'],
      new Error('connection lost'),
    );

    expect(captureLogLine(error)).toContain('connection lost');
  });

  it('omits an email address in the message', () => {
    expect(
      captureLogLine(new Error('550 <dana@example.org> rejected')),
    ).not.toContain('dana@');
  });
});
