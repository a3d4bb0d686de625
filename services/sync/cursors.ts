import { z } from 'zod';
import type { LocalValue } from '../database/localValues';

export const PAGE_CURSOR: LocalValue<string> = { key: 'pageCursor', schema: z.string() };
export const RECORD_CURSOR: LocalValue<string> = { key: 'recordCursor', schema: z.string() };
