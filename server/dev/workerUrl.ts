/** The rendering worker for everything that runs from the TypeScript sources. */
export const DEVELOPMENT_WORKER_URL = new URL('./workerLoader.js', import.meta.url);
