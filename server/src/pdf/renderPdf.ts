import { ApiError } from '../http/errors.js';
import { RenderingTimeoutError, type RenderingPool } from '../rendering/renderingPool.js';

/** Returns a base64 JPEG for each page of `pdf`. */
export async function renderPdf(
  renderingPool: RenderingPool,
  pdf: Uint8Array,
  options: { timeoutMs: number; signal: AbortSignal },
): Promise<string[]> {
  if (pdf.length === 0) throw new ApiError('pdf_empty', 'The body is empty');
  try {
    const result = await renderingPool.runTask('renderPdfPages', pdf, options);
    if ('errorCode' in result) throw new ApiError(result.errorCode, result.message);
    return result.images;
  } catch (error) {
    if (!(error instanceof RenderingTimeoutError)) throw error;
    throw new ApiError('pdf_too_complex', `Rendering the PDF exceeded ${options.timeoutMs} ms`);
  }
}
