import { execFile } from 'node:child_process';

/** Runs the evaluate command against the model server at `modelUrl`. */
export function runEvaluate(modelUrl: string, commandArguments: string[]) {
  const env = { MODEL_BASE_URL: modelUrl, MODEL_NAME: 'stand-in' };
  const nodeArguments = ['--import', 'tsx', 'scripts/evaluate.ts', ...commandArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
