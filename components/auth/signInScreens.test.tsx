import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';
import { readResponse } from '@/services/api/client';
import { pressButton } from '@/test/jest/actions';
import { createPhone, createSignedOutPhone, renderApp } from '@/test/jest/renderApp';
import { readPhraseWords, requestMail } from '@/test/signIn';

jest.mock('expo-screen-capture', () => ({
  isAvailableAsync: async () => true,
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

function changeAppState(appState) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

async function createKeySetupPhone() {
  const phone = await createSignedOutPhone();
  await phone.signIn();
  return phone;
}

async function createKeyRestorePhone() {
  const phone = await createPhone();
  const words = await readPhraseWords(phone);
  phone.dependencies.secretStore.items.delete(`contentKey.${phone.journal.keys.userId}`);
  return { phone, words };
}

describe('Welcome and Check your inbox', () => {
  it('disables resend after a link is requested', async () => {
    const phone = await createSignedOutPhone();
    await renderApp(phone);

    fireEvent.changeText(await screen.findByLabelText('Your e-mail'), phone.email);
    await pressButton('Send me a sign-in link');

    expect(await screen.findByRole('button', { name: /Send it again in/ })).toBeDisabled();
  });

  it('explains a session that has expired', async () => {
    const phone = await createPhone();
    await phone.devApi.sendRequest('POST', '/sessions/end', { email: phone.email });

    await renderApp(phone);

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue(phone.email);
  });

  it('is where an unknown link leads', async () => {
    await renderApp(await createSignedOutPhone(), '/no/such/screen');

    await pressButton('Continue');

    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  });
});

describe('a sign-in link', () => {
  it('is not opened again when the navigator remounts after a cold start', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await renderApp(phone, `/auth/open#token=${token}`);

    await pressButton('Use another address');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
    expect(phone.network.requestLog.filter((line) => /inspect|verify/.test(line))).toHaveLength(2);
  });

  it('signs in on a warm start', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await renderApp(phone);
    await screen.findByText('Check your inbox');

    act(() => router.navigate(`/auth/open?token=${token}`));

    expect(await screen.findByText('Write these words by hand')).toBeOnTheScreen();
  });

  it('offers a new link when it has expired', async () => {
    const phone = await createSignedOutPhone();
    const { token } = await requestMail(phone);
    await phone.devApi.sendRequest('POST', '/sign-in-requests/expire', { email: phone.email });
    await phone.devApi.resetStandIns();
    await renderApp(phone, `/auth/open#token=${token}`);

    await pressButton('Send a new link');

    expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
    expect(await phone.devApi.listMails(phone.email)).toHaveLength(2);
  });
});

describe('Key Setup', () => {
  it('leads to the Paywall after the three right words', async () => {
    const phone = await createKeySetupPhone();
    const words = await readPhraseWords(phone);
    await renderApp(phone);

    await pressButton('I have written them down');
    for (const question of await screen.findAllByLabelText(/^Word \d+$/)) {
      const wordNumber = Number(question.props['aria-label'].replace('Word ', ''));
      fireEvent.press(within(question).getByText(words[wordNumber - 1]));
    }
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
  });

  it('keeps the words out of the app switcher', async () => {
    await renderApp(await createKeySetupPhone());
    const [word] = await screen.findAllByTestId('phrase-word');

    await changeAppState('inactive');

    expect(word).not.toBeVisible();
  });

  it('prevents screenshots of the words', async () => {
    preventScreenCaptureAsync.mockClear();

    await renderApp(await createKeySetupPhone());
    await screen.findAllByTestId('phrase-word');

    expect(preventScreenCaptureAsync).toHaveBeenCalled();
  });
});

describe('Key Restore', () => {
  it('replaces an unknown word with the pressed suggestion', async () => {
    await renderApp((await createKeyRestorePhone()).phone);
    const field = await screen.findByLabelText('Recovery phrase');

    fireEvent.changeText(field, 'velvet harbour orbit');
    expect(screen.getByText('Word 2, “harbour”, is not a recovery word.')).toBeOnTheScreen();
    await pressButton('harbor');

    expect(field).toHaveDisplayValue('velvet harbor orbit ');
  });

  it('reports a wrong phrase', async () => {
    const { phone, words } = await createKeyRestorePhone();
    await renderApp(phone);

    fireEvent.changeText(
      await screen.findByLabelText('Recovery phrase'),
      words.reverse().join(' '),
    );
    await pressButton('Open my journal');

    expect(await screen.findByText("Phrase doesn't match this account")).toBeOnTheScreen();
  });

  it('shows progress until the journal is pulled', async () => {
    const { phone, words } = await createKeyRestorePhone();
    await renderApp(phone);
    phone.network.setIsOnline(false);

    fireEvent.changeText(await screen.findByLabelText('Recovery phrase'), words.join(' '));
    await pressButton('Open my journal');
    await screen.findByText('Bringing back your journal');
    act(() => phone.network.setIsOnline(true));

    expect(await screen.findByText('No pages yet today')).toBeOnTheScreen();
  });

  it('deletes the account of a user who lost the phrase', async () => {
    await renderApp((await createKeyRestorePhone()).phone);

    await pressButton('I lost my phrase');
    await pressButton('Delete account and start again');
    await pressButton('Delete everything');

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });
});

describe('the journal of a deleted account', () => {
  it('is erased before Key Setup', async () => {
    const phone = await createPhone();
    await readResponse(phone.journal.api.DELETE('/account'));
    await phone.signIn();
    await renderApp(phone);

    await pressButton('Erase it and continue');
    await pressButton('Erase journal');

    expect(await screen.findByText('Write these words by hand')).toBeOnTheScreen();
    expect(phone.dependencies.databases.databasesByName.size).toBe(0);
  });
});

describe('an unavailable keychain', () => {
  it('is read again when the app becomes active', async () => {
    const phone = await createKeySetupPhone();
    jest
      .spyOn(phone.dependencies.secretStore, 'getItem')
      .mockRejectedValueOnce(new Error('locked'));
    await renderApp(phone);
    await screen.findByText('Your journal did not open');

    await changeAppState('active');

    expect(await screen.findByText('Write these words by hand')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('hides the recovery phrase when the app goes to the background', async () => {
    await renderApp(await createPhone(), '/settings/recovery-phrase');
    await pressButton('Show the words');
    await screen.findAllByTestId('phrase-word');

    await changeAppState('background');

    expect(await screen.findByText('For your eyes only')).toBeOnTheScreen();
  });

  it('warns about an unsent page before an offline sign-out', async () => {
    const phone = await createPhone();
    phone.network.setIsOnline(false);
    await phone.addPage('A waiting page.');
    await renderApp(phone, '/settings');

    await pressButton('Sign out');
    await screen.findByText(/1 page has not been sent yet/);
    await pressButton('Sign out anyway');

    expect(await screen.findByLabelText('Your e-mail')).toBeOnTheScreen();
  });
});
