import { databaseConfigSchema, parseConfig } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date');
});
