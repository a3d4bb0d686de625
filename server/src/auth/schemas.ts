import { z } from 'zod';

/** Normalizes the address, so that one mailbox has one account and one cooldown. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
