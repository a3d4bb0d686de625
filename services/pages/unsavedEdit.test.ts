import { describe, expect, it } from 'vitest';
import { addProcessedPage, readTranscript } from '@/test/pages';
import { createPhone } from '@/test/phones';
import { expireSession } from '@/test/signIn';
import { deletePage } from './pageActions';
import { readUnsavedEdit, writeUnsavedEdit } from './unsavedEdit';

async function startEdit() {
  const phone = await createPhone();
  const pageId = await addProcessedPage(phone, 'Walked to the river.');
  const edit = { text: 'Walked to the sea', baseTranscript: await readTranscript(phone, pageId) };
  await writeUnsavedEdit(phone.journal, pageId, edit);
  return { phone, pageId, edit };
}

describe('an unsaved edit', () => {
  it('remains after the session has ended', async () => {
    const { phone, pageId, edit } = await startEdit();

    await expireSession(phone);
    await phone.signIn();

    expect(await readUnsavedEdit(phone.journal, pageId)).toEqual(edit);
  });

  it('is deleted when its text equals the transcript again', async () => {
    const { phone, pageId, edit } = await startEdit();

    await writeUnsavedEdit(phone.journal, pageId, { ...edit, text: edit.baseTranscript.text });

    expect(await readUnsavedEdit(phone.journal, pageId)).toBeNull();
  });

  it('is deleted with its page', async () => {
    const { phone, pageId } = await startEdit();

    await deletePage(phone.journal, pageId);

    expect(await readUnsavedEdit(phone.journal, pageId)).toBeNull();
  });

  it('is not stored for a deleted page', async () => {
    const { phone, pageId, edit } = await startEdit();
    await deletePage(phone.journal, pageId);

    await writeUnsavedEdit(phone.journal, pageId, edit);

    expect(await readUnsavedEdit(phone.journal, pageId)).toBeNull();
  });
});
