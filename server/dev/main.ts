import { once } from 'node:events';
import { systemClock } from '../src/clock.js';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger, serializeError } from '../src/logger.js';
import { createSmtpMailSender } from '../src/mail/smtp-mail-sender.js';
import { startServer } from '../src/server.js';
import { loadDevConfig, LOOPBACK_HOST } from './config.js';
import { createDevApp } from './dev-app.js';
import { createInboxApp } from './inbox/inbox-app.js';
import {
  createInbox,
  createRecordingPushSender,
  recordMail,
} from './inbox/inbox.js';
import { startSmtpSink } from './inbox/smtp-sink.js';
import { createDatabaseIfMissing } from './local-database.js';
import { TEST_LOGINS } from './seed/members.js';
import { seedEmptyDatabase } from './seed/seed-database.js';
import {
  printAddresses,
  printSignInCode,
  printTestLogins,
} from './terminal-output.js';
import { createEphemeralWalletSigners } from './ephemeral-wallet-signers.js';

const MAIL_FROM = 'Gatepost <gatepost@example.org>';

async function runDevServer(): Promise<void> {
  const config = loadDevConfig();
  const logger = createLogger('warn');

  await createDatabaseIfMissing(config.databaseUrl);
  const db = createDatabase(config.databaseUrl, logger);
  await migrateDatabase(db.$client);
  if (config.shouldSeed) {
    await seedEmptyDatabase(db, systemClock.getNow());
  }

  const testLogins = config.shouldSeed ? TEST_LOGINS : [];
  const inbox = createInbox();
  const pushSender = createRecordingPushSender(inbox);
  const smtpSink = await startSmtpSink((mail) => {
    recordMail(inbox, mail);
    printSignInCode(mail);
  });
  const inboxServer = createInboxApp(inbox, testLogins).listen(
    config.inboxPort,
    LOOPBACK_HOST,
  );
  await once(inboxServer, 'listening');

  const server = await startServer(
    {
      settings: {
        publicUrl: config.publicUrl,
        appDownloadUrl: config.appDownloadUrl,
        trustProxyHops: 0,
        appLinks: {},
      },
      db,
      clock: systemClock,
      logger,
      mailSender: createSmtpMailSender(smtpSink.smtpUrl, MAIL_FROM),
      pushSenders: { ios: pushSender, android: pushSender },
      walletSigners: createEphemeralWalletSigners(),
    },
    {
      host: '0.0.0.0',
      port: config.port,
      wrapApp: (app) => createDevApp(app, db, inbox),
    },
  );
  printAddresses(config);
  if (config.shouldSeed) {
    printTestLogins();
  }

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
  inboxServer.close();
  inboxServer.closeAllConnections();
  await smtpSink.stop();
  await db.$client.end();
}

try {
  await runDevServer();
} catch (error) {
  console.error(serializeError(error).message);
  process.exit(1);
}
