import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openNotebookFile } from '../dev/tablets/notebookFiles.js';
import { DEVELOPMENT_WORKER_URL } from '../dev/workerUrl.js';
import { runCommand } from '../src/commands/runCommand.js';
import { createRenderingPool } from '../src/rendering/renderingPool.js';
import { NotebookError } from '../src/tablets/notebookError.js';
import { createNotebookRenderer } from '../src/tablets/notebookRenderer.js';

await runCommand(async () => {
  const [inputPath, outputDirectory] = process.argv.slice(2);
  if (!inputPath || !outputDirectory) {
    throw new Error('Usage: npm run render:notebook -- <file> <output_directory>');
  }
  const pool = createRenderingPool(DEVELOPMENT_WORKER_URL);
  const renderer = createNotebookRenderer(pool, new AbortController().signal);
  const pageRenderers = await openNotebookFile(inputPath, renderer);
  await mkdir(outputDirectory, { recursive: true });

  for (const [pageIndex, renderPage] of pageRenderers.entries()) {
    const pageName = `page-${String(pageIndex + 1).padStart(3, '0')}`;
    try {
      const parts = await renderPage();
      if (parts.length === 0) console.log(`${pageName}: blank`);
      for (const { partIndex, image } of parts) {
        const outputPath = join(outputDirectory, `${pageName}-part-${partIndex + 1}.jpg`);
        await writeFile(outputPath, image, 'base64');
        console.log(`${pageName}: ${outputPath}`);
      }
    } catch (error) {
      if (!(error instanceof NotebookError)) throw error;
      console.error(`${pageName}: ${error.code} (${error.message})`);
      process.exitCode = 1;
    }
  }
  await pool.close();
});
