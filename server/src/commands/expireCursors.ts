import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase } from '../database/client.js';
import { expireCursors } from '../sync/expireCursors.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const database = createDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const userCount = await expireCursors(database, new Date()).finally(() => database.$client.end());
  console.log(`Expired the cursors of every user (${userCount})`);
});
