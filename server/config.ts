import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const DATABASE_URL_MESSAGE = 'must be a postgres:// or postgresql:// URL';
const SECRET_MESSAGE = `must be a random string of at least ${MIN_SECRET_LENGTH} characters`;

const countSchema = z.coerce.number().int();

export const configSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  SESSION_SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  PORT: countSchema.min(0).max(65_535).default(8787),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXY_COUNT: countSchema.min(0).default(0),
  AUTH_REQUESTS_PER_MINUTE: countSchema.min(1).default(60),
  ACCOUNT_REQUESTS_PER_MINUTE: countSchema.min(1).default(1_200),
});
export type Config = z.infer<typeof configSchema>;

/** Parses the environment, or prints each invalid variable and exits with status 1. */
export function loadConfig<Values>(schema: z.ZodType<Values>): Values {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    console.error(`Invalid environment variable ${path.join('.')}: ${message}`);
  }
  process.exit(1);
}
