import { execSync } from 'node:child_process';

/** Vitest's global setup. Tests that spawn a production entry run its compiled form in `dist/`. */
export default function buildServer() {
  execSync('npm run --silent build -- --noCheck', { stdio: 'inherit' });
}
