import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/routes.js';

const outputPath = process.argv[2] ?? 'openapi.json';
await writeFile(outputPath, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
