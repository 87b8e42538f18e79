import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.js';

const requiredVariables = {
  DATABASE_URL: 'postgres://gatepost@db.example.org/gatepost',
  PUBLIC_URL: 'https://gate.example.org/',
  SMTP_URL: 'smtps://mail.example.org',
  MAIL_FROM: 'Gatepost <gate@example.org>',
};

describe('loadConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(loadConfig(requiredVariables)).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      settings: { trustProxyHops: 0 },
    });
  });

  it('removes the trailing slash from PUBLIC_URL', () => {
    expect(loadConfig(requiredVariables).settings.publicUrl).toBe(
      'https://gate.example.org',
    );
  });

  it('parses TRUST_PROXY_HOPS as a number', () => {
    expect(
      loadConfig({ ...requiredVariables, TRUST_PROXY_HOPS: '1' }).settings
        .trustProxyHops,
    ).toBe(1);
  });

  it.each(Object.keys(requiredVariables))(
    'names %s when it is empty',
    (name) => {
      expect(() => loadConfig({ ...requiredVariables, [name]: '' })).toThrow(
        name,
      );
    },
  );

  it.each(['gate.example.org', 'https://example.org/gate'])(
    'refuses the PUBLIC_URL %s',
    (url) => {
      expect(() =>
        loadConfig({ ...requiredVariables, PUBLIC_URL: url }),
      ).toThrow('PUBLIC_URL');
    },
  );
});
