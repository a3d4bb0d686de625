// Exits with status 0 when the development PostgreSQL server accepts a connection.
import { runCommand } from '../src/commands/runCommand.js';
import { getDevelopmentDatabaseUrl, runWithMaintenanceClient } from './database.js';

await runCommand(() =>
  runWithMaintenanceClient(getDevelopmentDatabaseUrl(), () => Promise.resolve()),
);
