// Deletes the accounts that a reinstall has left unreachable. Run it daily.
import { subMonths } from 'date-fns/subMonths';

import { INACTIVE_ACCOUNT_RETENTION_MONTHS } from '@/domain/sync/limits';

import { configSchema, loadConfig } from './config';
import { createLogger } from './logger';
import { openPostgresStore } from './postgres/openPostgresStore';
import { runCommand } from './runCommand';

const config = loadConfig(configSchema.pick({ DATABASE_URL: true, LOG_LEVEL: true }));
const logger = createLogger(config.LOG_LEVEL);

runCommand(logger, async () => {
  const store = await openPostgresStore(config.DATABASE_URL, logger);
  const cutoff = subMonths(new Date(), INACTIVE_ACCOUNT_RETENTION_MONTHS);
  const accountCount = await store.deleteInactiveData(cutoff);
  logger.info({ accountCount }, 'deleted inactive accounts');
  await store.close();
});
