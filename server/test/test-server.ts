import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '../dev/local-database.js';
import { createDatabase, type Database } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import type { Context, Dependencies } from '../src/dependencies.js';
import { loadAppLinks } from '../src/features/app-links/config.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/server.js';
import { FakeClock } from './fake-clock.js';
import { FakeMailSender } from './fake-mail-sender.js';
import { TestClient } from './test-client.js';

export interface TestInstance {
  url: string;
  context: Context;
  stop(): Promise<void>;
}

/** A database of its own and a server instance on it, with cron disabled. */
export class TestServer {
  readonly databaseUrl = replaceDatabaseName(
    getLocalDatabaseUrl(),
    `gatepost_test_${randomUUID().replaceAll('-', '')}`,
  );
  readonly clock = new FakeClock();
  readonly mailSender = new FakeMailSender();
  readonly logLines: string[] = [];
  readonly logger = createLogger('info', {
    write: (line) => this.logLines.push(line),
  });
  readonly db: Database = createDatabase(this.databaseUrl, this.logger);
  /** Run after each test, to close its sockets and further instances. */
  readonly cleanupCallbacks: (() => unknown)[] = [];
  instance!: TestInstance;

  constructor(private readonly overrides: Partial<Dependencies>) {}

  get url() {
    return this.instance.url;
  }

  get context() {
    return this.instance.context;
  }

  /** A client without credentials. */
  get anonymous() {
    return new TestClient(this.url);
  }

  /** Starts a further instance on the same database, stopped after the test. */
  async addInstance(overrides: Partial<Dependencies> = {}) {
    const instance = await this.startInstance(overrides);
    this.cleanupCallbacks.push(instance.stop);
    return instance;
  }

  async startInstance(
    overrides: Partial<Dependencies> = {},
  ): Promise<TestInstance> {
    const db = createDatabase(this.databaseUrl, this.logger);
    const server = await startServer(
      {
        settings: {
          publicUrl: 'https://gate.example.org',
          trustProxyHops: 0,
          appDownloadUrl: 'https://example.org/download',
          appLinks: loadAppLinks({}),
        },
        db,
        clock: this.clock,
        logger: this.logger,
        mailSender: this.mailSender,
        pushSenders: {},
        walletSigners: {},
        ...this.overrides,
        ...overrides,
      },
      { host: '127.0.0.1', port: 0, isCronEnabled: false },
    );
    let stopPromise: Promise<void> | undefined;
    return {
      url: `http://127.0.0.1:${server.port}`,
      context: server.context,
      stop: () => (stopPromise ??= server.stop().then(() => db.$client.end())),
    };
  }
}

/** Registers the hooks that run one TestServer for the calling test file. */
export function useTestServer(overrides: Partial<Dependencies> = {}) {
  const server = new TestServer(overrides);

  beforeAll(async () => {
    await createDatabaseIfMissing(server.databaseUrl);
    await migrateDatabase(server.db.$client);
    server.instance = await server.startInstance();
  });

  afterEach(async () => {
    await Promise.all(
      server.cleanupCallbacks.splice(0).map((cleanUp) => cleanUp()),
    );
    server.clock.reset();
    server.mailSender.error = undefined;
  });

  afterAll(async () => {
    await server.instance?.stop();
    await server.db.$client.end();
    await dropDatabase(server.databaseUrl);
  });

  return server;
}
