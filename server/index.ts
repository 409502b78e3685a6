import { configSchema, loadConfig } from './config';
import { createApp } from './createApp';
import { createLogger } from './logger';
import { openPostgresStore } from './postgres/openPostgresStore';
import { unavailableReceiptVerifier } from './ReceiptVerifier';
import { runCommand } from './runCommand';
import { serveUntilSignal } from './serveUntilSignal';

const config = loadConfig(configSchema);
const logger = createLogger(config.LOG_LEVEL);

runCommand(logger, async () => {
  const store = await openPostgresStore(config.DATABASE_URL, logger);
  const app = createApp({ config, store, logger, receiptVerifier: unavailableReceiptVerifier });
  await serveUntilSignal(app, config.PORT, logger);
  await store.close();
});
