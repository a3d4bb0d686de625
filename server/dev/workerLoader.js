// A worker thread cannot load TypeScript on Node 20. Production runs the compiled worker instead.
import { tsImport } from 'tsx/esm/api';

const worker = await tsImport('../src/rendering/worker.ts', import.meta.url);

export default worker.default;
