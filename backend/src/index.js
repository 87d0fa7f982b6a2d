import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { runMigrations } from './database/migrations.js';
import { connectPool } from './database/pool.js';
import { runCommand } from './errors/commandError.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { runServer } from './server.js';

await runCommand(async () => {
  const { databaseUrl, smtpUrl, mailFrom, port, host, ...appSettings } = parseConfig(process.env);
  const logger = createLogger();
  const pool = await connectPool(databaseUrl, logger);
  await runMigrations(databaseUrl, logger);

  const mailer = createSmtpMailer({ smtpUrl, mailFrom });
  const app = createApp({ pool, mailer, logger, ...appSettings });
  const onListening = (address) => logger.info(address, 'listening');
  await runServer({ app, pool, logger, port, host, onListening });
});
