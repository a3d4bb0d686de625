import { z } from 'zod';
import { readBytes } from '../http/parseRequest.js';
import { bytesSchema, defineRoute } from '../http/route.js';
import { MAX_PDF_BYTES } from '../limits.js';
import { renderPdf } from './renderPdf.js';

const PDF_TIMEOUT_MS = 60_000;

export const pdfRoutes = [
  defineRoute({
    method: 'post',
    path: '/pdf/render',
    summary: 'Render each page of a PDF as a JPEG; nothing is retained',
    access: 'entitlement',
    isRelay: true,
    body: bytesSchema,
    maxBodyBytes: MAX_PDF_BYTES,
    response: z.object({
      pages: z.array(z.object({ image: z.string().describe('A base64 JPEG') })),
    }),
    errors: [
      'pdf_empty',
      'pdf_password_protected',
      'pdf_too_complex',
      'pdf_too_many_pages',
      'pdf_unreadable',
    ],
    async handle({ body, signal }, { renderingPool }) {
      const pdf = await readBytes(body);
      const images = await renderPdf(renderingPool, pdf, { timeoutMs: PDF_TIMEOUT_MS, signal });
      return { pages: images.map((image) => ({ image })) };
    },
  }),
];
