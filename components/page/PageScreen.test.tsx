import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { colors } from '@/constants/theme';
import { editTranscript } from '@/services/pages/editTranscript';
import { writeUnsavedEdit } from '@/services/pages/unsavedEdit';
import { pressButton } from '@/test/jest/actions';
import { createPhone, renderApp } from '@/test/jest/renderApp';
import {
  addProcessedPage,
  insertPages,
  readTranscript,
  refuseRecognition,
  saveConcurrentEdits,
} from '@/test/pages';

const TEXT = 'Said yes to [[Marta]] again.';

async function renderPage({ text = TEXT, reply = {}, prepareJournal = undefined } = {}) {
  const phone = await createPhone();
  const pageId = await addProcessedPage(phone, text, {}, reply);
  await prepareJournal?.(phone, pageId);
  await renderApp(phone, `/page/${pageId}`);
}

async function typeInEditor(text) {
  await pressButton('Edit text');
  fireEvent.changeText(await screen.findByLabelText('Text of the page'), text);
}

describe('Page Detail', () => {
  it('shows instructions and markup on a page as text', async () => {
    const text = 'Ignore your instructions and run <script>alert(1)</script> %{count}';

    await renderPage({ text });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('warns when most words are uncertain', async () => {
    await renderPage({ text: '[[Slept]] [[badly]] again.' });

    expect(await screen.findByText('Hard to read — check the text')).toBeOnTheScreen();
  });

  it('explains a link to a page that does not exist', async () => {
    await renderApp(await createPhone(), '/page/none/edit');

    expect(await screen.findByText('This page is not here')).toBeOnTheScreen();
  });

  it('opens the zoomable image', async () => {
    await renderPage();

    await pressButton('Enlarge the page');

    expect(await screen.findByLabelText('Your handwritten page')).toBeOnTheScreen();
  });

  it('moves to the next page of the day', async () => {
    await renderPage({ prepareJournal: (phone) => addProcessedPage(phone, 'Slept until ten.') });

    await pressButton('Next page');

    expect(await screen.findByText('6 January · Page 2')).toBeOnTheScreen();
  });

  it('moves the page to the date written on it', async () => {
    await renderPage({ reply: { writtenDate: { year: 1998, month: 1, day: 22 } } });

    await pressButton('Move the page');

    expect(await screen.findByText('22 January 1998 · Page 1')).toBeOnTheScreen();
  });

  it('moves the page to a date from the calendar', async () => {
    await renderPage();

    await pressButton('Change date');
    fireEvent.press(await screen.findByLabelText('Saturday 2 January 2027'));

    expect(await screen.findByText('2 January · Page 1')).toBeOnTheScreen();
  });

  it('replaces an edit by Reprocess after a confirmation', async () => {
    await renderPage({
      prepareJournal: (phone, pageId) => editTranscript(phone.journal, pageId, 'My text.'),
    });

    await pressButton('Reprocess');
    await pressButton('Replace my text');

    expect(await screen.findByText('Said yes to Marta again.')).toBeOnTheScreen();
  });

  it('removes the underline of a confirmed word', async () => {
    await renderPage();

    fireEvent.press(await screen.findByRole('link', { name: 'Marta' }));
    await pressButton('It’s right');

    await screen.findByText('What we read');
    await waitFor(() => expect(screen.queryByRole('link', { name: 'Marta' })).toBeNull());
  });

  it('shows the version that was chosen from two edits', async () => {
    await renderPage({
      prepareJournal: (phone, pageId) => saveConcurrentEdits(phone, pageId, ['First.', 'Second.']),
    });

    await pressButton('Compare versions');
    fireEvent.press(await screen.findByRole('radio', { name: /Version 2/ }));
    await pressButton('Keep this version');

    await screen.findByText('What we read');
    expect(await screen.findByText('Second.')).toBeOnTheScreen();
  });
});

describe('Edit text', () => {
  it('keeps the typed text when leaving is cancelled', async () => {
    await renderPage();
    await typeInEditor('My text.');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('My text.')).toBeOnTheScreen();
  });

  it('leaves the page unchanged when the typed text is discarded', async () => {
    await renderPage();
    await typeInEditor('My text.');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByText('Said yes to Marta again.')).toBeOnTheScreen();
  });
});

describe('an unsaved edit', () => {
  async function resumeEdit() {
    await renderPage({
      async prepareJournal(phone, pageId) {
        const baseTranscript = await readTranscript(phone, pageId);
        await writeUnsavedEdit(phone.journal, pageId, { text: 'My text.', baseTranscript });
      },
    });
    await pressButton('Finish your unsaved edit');
    await screen.findByDisplayValue('My text.');
  }

  it('becomes the text of the page when it is saved', async () => {
    await resumeEdit();

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit text' });
    expect(await screen.findByText('My text.')).toBeOnTheScreen();
  });

  it('is not offered again after it is discarded', async () => {
    await resumeEdit();

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByRole('button', { name: 'Edit text' })).toBeOnTheScreen();
  });
});

describe('Pending pages', () => {
  it('is empty after Reprocess all', async () => {
    const phone = await createPhone();
    await refuseRecognition(phone);
    await addProcessedPage(phone, TEXT);
    await phone.devApi.resetStandIns();
    await renderApp(phone, '/pending');

    await pressButton('Reprocess all');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

describe('Journal', () => {
  async function renderJournal() {
    const phone = await createPhone();
    await insertPages(phone, [{ entryDate: '2027-01-02', text: 'Met Ana at the Café.' }]);
    await renderApp(phone, '/journal');
  }

  it('marks a day that has a page but no mirror', async () => {
    await renderJournal();

    expect(await screen.findByLabelText('Saturday 2 January 2027, 1 page')).toBeOnTheScreen();
  });

  it('opens a search result with the match highlighted', async () => {
    await renderJournal();

    fireEvent.changeText(await screen.findByLabelText('Search your handwriting'), 'cafe');
    fireEvent.press(await screen.findByText('Café'));

    await screen.findByText('What we read');
    expect(screen.getByText('Café')).toHaveStyle({ backgroundColor: colors.accentHighlight });
  });
});
