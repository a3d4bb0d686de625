import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailSchema } from '../auth/schemas.js';
import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase } from '../database/client.js';
import { users } from '../database/schema.js';
import { extendEntitlement, getEntitlement } from '../entitlement/entitlements.js';
import { runCommand } from './runCommand.js';

const MAX_DAY_COUNT = 3650;
const USAGE = `Usage:
  npm run support -- status <email>
  npm run support -- extend <email> <days>    days: an integer from 1 to ${MAX_DAY_COUNT}`;

const argumentsSchema = z.union([
  z.tuple([z.literal('status'), emailSchema]),
  z.tuple([z.literal('extend'), emailSchema, z.coerce.number().int().min(1).max(MAX_DAY_COUNT)]),
]);

await runCommand(async () => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error(USAGE);
  const [action, email, dayCount] = parsedArguments.data;

  const database = createDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const dependencies = { database, getCurrentTime: (): Date => new Date() };
  try {
    const [user] = await database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user) throw new Error(`No account has the address ${email}`);
    if (action === 'extend') await extendEntitlement(dependencies, user.id, dayCount);

    const { status, plan, expiresAt } = await getEntitlement(dependencies, user.id);
    console.log(`Status   ${status}\nPlan     ${plan ?? '-'}\nExpires  ${expiresAt ?? '-'}`);
  } finally {
    await database.$client.end();
  }
});
