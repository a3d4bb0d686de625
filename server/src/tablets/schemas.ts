import { z } from 'zod';
import { dateSchema } from '../http/schemas.js';
import { NOTEBOOK_ERROR_CODES } from './notebookError.js';

const MAX_PICKED_NOTEBOOK_COUNT = 1000;

export const tabletKindSchema = z.enum(['remarkable', 'supernote']).meta({ id: 'TabletKind' });

const opaqueSchema = z.string().min(1).max(32_768);
const credentialsSchema = opaqueSchema.describe('Opaque and secret; store it encrypted');
const renewedCredentialsSchema = z
  .string()
  .nullable()
  .describe('Replaces the stored credentials when it is not null');
const codeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1);

export const connectRequestSchema = z
  .discriminatedUnion('step', [
    z.object({ step: z.literal('pair'), code: codeSchema }),
    z.object({
      step: z.literal('login'),
      email: z.string().trim().max(254).includes('@'),
      password: z.string().min(1).max(256),
    }),
    z.object({ step: z.literal('resend'), challenge: opaqueSchema }),
    z.object({ step: z.literal('verify'), challenge: opaqueSchema, code: codeSchema }),
  ])
  .meta({
    id: 'ConnectRequest',
    description: 'reMarkable takes `pair`; Supernote takes `login`, then `resend` or `verify`',
  });

export const connectResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('connected'), credentials: credentialsSchema }),
    z.object({ status: z.literal('code_required'), challenge: opaqueSchema }),
  ])
  .meta({ id: 'ConnectResult' });

export const listRequestSchema = z.object({
  credentials: credentialsSchema,
  cursor: z.string().nullish().describe('From the previous response of this route'),
});

const notebookSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    directoryPath: z.array(z.string()).describe('Directory names from the top level down'),
    modifiedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Notebook' });

export const listResultSchema = z
  .object({
    notebooks: z.array(notebookSchema).describe('All found so far, last modified first'),
    unreadableCount: z.int().describe('Documents or directories that could not be read'),
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int().describe('Documents or directories still to be read'),
    retryAfterSeconds: z.int().describe('The delay before the next request; usually 0'),
    renewedCredentials: renewedCredentialsSchema,
  })
  .meta({ id: 'NotebookList' });

export const pullRequestSchema = listRequestSchema.extend({
  notebookIds: z.array(z.string().min(1).max(128)).max(MAX_PICKED_NOTEBOOK_COUNT),
  importFrom: dateSchema.nullish().describe("Skips earlier pages, in the account's time zone"),
});

const tabletPageSchema = z
  .object({
    externalId: z.string().describe('The same for every phone, and after every edit'),
    notebookId: z.string(),
    pageNumber: z.int().describe('The position in the notebook, from 1'),
    partIndex: z.int().describe('The part of a tall page, from 0'),
    writtenAt: z.string().describe('An ISO instant, or a local time when it has no trailing Z'),
    modifiedAt: z.iso.datetime().describe('The last edit of the page, or else of its notebook'),
    inkHash: z.string().describe('Changes when the ink of this part does'),
    inkSample: z.array(z.int()).describe('64 of inkMarks; store them with the page'),
    inkMarks: z
      .array(z.int())
      .describe('The page was reused when these include under half of its stored inkSample'),
    image: z.string().describe('A base64 JPEG'),
  })
  .meta({ id: 'TabletPage' });

export const failureCodeSchema = z
  .enum([
    ...NOTEBOOK_ERROR_CODES,
    'notebook_missing',
    'source_unavailable',
    'source_protocol_changed',
    'internal_error',
  ])
  .meta({ id: 'PullFailureCode' });

const pullFailureSchema = z
  .object({
    notebookId: z.string(),
    pageNumber: z.int().nullable().describe('Null when the whole notebook failed'),
    code: failureCodeSchema,
  })
  .meta({ id: 'PullFailure' });

export const pullResultSchema = z
  .object({
    pages: z.array(tabletPageSchema),
    failures: z.array(pullFailureSchema).describe('All that stand; replaces the previous list'),
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingPageCount: z.int().describe('In the notebook of this batch'),
    remainingNotebookCount: z.int().describe('Changed notebooks after that one'),
    renewedCredentials: renewedCredentialsSchema,
  })
  .meta({ id: 'PullResult' });

export type TabletKind = z.output<typeof tabletKindSchema>;
export type ConnectRequest = z.output<typeof connectRequestSchema>;
export type ConnectResult = z.output<typeof connectResultSchema>;
export type ListRequest = z.output<typeof listRequestSchema>;
export type ListResult = z.output<typeof listResultSchema>;
export type Notebook = z.output<typeof notebookSchema>;
export type PullRequest = z.output<typeof pullRequestSchema>;
export type PullResult = z.output<typeof pullResultSchema>;
export type TabletPage = z.output<typeof tabletPageSchema>;
export type FailureCode = z.output<typeof failureCodeSchema>;
