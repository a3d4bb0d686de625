// Generates server/openapi.json from the route schemas, and the app's API types from that.
// With --check, fails when either file is outdated and writes nothing.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import typescript from 'typescript';

function generateDocument(): string {
  const directory = mkdtempSync(join(tmpdir(), 'longhand-openapi-'));
  const path = join(directory, 'openapi.json');
  try {
    execSync(`npm run --silent generate:openapi -- "${path}"`, { cwd: 'server', stdio: 'inherit' });
    return readFileSync(path, 'utf8');
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const document = generateDocument();
const bytesType = typescript.factory.createTypeReferenceNode('Uint8Array');
const typeNodes = await generateTypes(document, {
  transform: (schema) => (schema.format === 'binary' ? bytesType : undefined),
});

const contentByPath = {
  'server/openapi.json': document,
  'services/api/schema.ts': COMMENT_HEADER + astToString(typeNodes),
};
for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is outdated; run npm run generate:api`);
    process.exitCode = 1;
  }
}
