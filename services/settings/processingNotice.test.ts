import { describe, expect, it } from 'vitest';
import { createPhone, createSecondPhone } from '@/test/phones';
import { hasProcessingConsent } from './processingNotice';

describe('hasProcessingConsent on a phone that has not shown the notice', () => {
  it('is false for an empty journal', async () => {
    const secondPhone = await createSecondPhone(await createPhone());

    expect(await hasProcessingConsent(secondPhone.journal)).toBe(false);
  });

  it('is true once another phone has added a page', async () => {
    const phone = await createPhone();
    await phone.addPage('Walked to the river.');
    await phone.waitForJobs();

    const secondPhone = await createSecondPhone(phone);

    expect(await hasProcessingConsent(secondPhone.journal)).toBe(true);
  });
});
