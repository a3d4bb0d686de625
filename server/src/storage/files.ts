/** A rejection handler that turns a missing file or directory into `undefined`. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
