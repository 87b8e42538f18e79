import { once } from 'node:events';
import { systemClock } from './clock.js';
import { loadConfig } from './config.js';
import { createDatabase } from './db/database.js';
import { createPushSenders } from './features/push/config.js';
import { createWalletSigners } from './features/wallet/config.js';
import { createLogger } from './logger.js';
import { createSmtpMailSender } from './mail/smtp-mail-sender.js';
import { startServer } from './server.js';

const logger = createLogger();

try {
  const config = loadConfig(process.env);
  const db = createDatabase(config.databaseUrl, logger);
  const server = await startServer(
    {
      settings: config.settings,
      db,
      clock: systemClock,
      logger,
      mailSender: createSmtpMailSender(config.smtpUrl, config.mailFrom),
      pushSenders: createPushSenders(process.env),
      walletSigners: createWalletSigners(process.env),
    },
    { host: config.host, port: config.port },
  );
  logger.info({ host: config.host, port: server.port }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
  await db.$client.end();
  logger.info('server stopped');
  // The APNs client keeps its HTTP/2 connection open, which would block exit.
  process.exit(0);
} catch (error) {
  logger.fatal({ err: error }, 'server failed');
  process.exit(1);
}
