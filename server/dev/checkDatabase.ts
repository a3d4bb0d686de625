// Exits with status 0 when the development PostgreSQL server accepts a connection.
import { runCommand } from '../src/commands/runCommand.js';
import { getDevelopmentDatabaseUrl, useMaintenanceClient } from './database.js';

await runCommand(() => useMaintenanceClient(getDevelopmentDatabaseUrl(), () => Promise.resolve()));
