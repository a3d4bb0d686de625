import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { createFakeBilling, DEFAULT_BILLING_SETTINGS } from '@/dev/billing/fakeBilling';
import { eraseLocalAccount } from '@/services/auth/sessionLifecycle';
import { AppLock } from '@/services/lock/appLock';
import { updateReminder } from '@/services/reminder/reminder';
import { createPhone, createSignedOutPhone, renderApp } from '@/test/jest/renderApp';

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

function expectPathname(pathname) {
  return waitFor(() => expect(routerScreen).toHavePathname(pathname));
}

describe('Paywall', () => {
  it('does not mention renewal when Billing cannot charge', async () => {
    await renderApp(await createPhone('none'));

    await screen.findByText('14 days free. The trial ends by itself.');

    expect(screen.queryByText(/Renews/)).toBeNull();
  });

  it.each([
    ['cancelled', 'You cancelled, so nothing has changed.'],
    ['failed', 'That did not go through'],
  ])('explains a %s purchase', async (purchaseOutcome, message) => {
    const phone = await createPhone('expired');
    phone.dependencies.createBilling = (api) =>
      createFakeBilling(api, () => ({ ...DEFAULT_BILLING_SETTINGS, purchaseOutcome }));
    await renderApp(phone);

    await pressText('Subscribe');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('opens again from the read-only banner', async () => {
    await renderApp(await createPhone('expired'));
    await pressText('Read your journal');

    await pressText('Read-only');

    await expectPathname('/paywall');
  });
});

describe('Settings', () => {
  it('schedules the reminder at the chosen time', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/settings');

    for (const text of ['Reminder', 'Change reminder time', '07', '07:15', 'Save'])
      await pressText(text);

    await screen.findByText('Every day at 07:15');
    expect(phone.dependencies.notifications.scheduledNotification).toMatchObject({
      hour: 7,
      minute: 15,
    });
  });

  it('explains why the last language cannot be removed', async () => {
    await renderApp(await createPhone(), '/settings/languages');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'English' }));

    expect(await screen.findByText(/Keep at least one language/)).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  it('opens Add Page when its notification launches the app', async () => {
    const phone = await createPhone();
    phone.dependencies.notifications.pressNotification();

    await renderApp(phone);

    await expectPathname('/add');
  });

  it('opens Add Page when its notification is pressed while the app runs', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/settings');
    await screen.findByText('Languages');

    act(() => phone.dependencies.notifications.pressNotification());

    await expectPathname('/add');
  });

  it('is cancelled when the account has left the phone', async () => {
    const phone = await createPhone();
    await updateReminder(phone.dependencies, { isEnabled: true });
    await eraseLocalAccount(phone.session, phone.journal.keys.userId);

    await renderApp(phone);

    await waitFor(() => expect(phone.dependencies.notifications.scheduledNotification).toBeNull());
  });
});

describe('App lock', () => {
  it('hides the screen beneath it from screen readers', async () => {
    const phone = await createPhone();
    await new AppLock(phone.dependencies).setIsEnabled(true);
    phone.dependencies.localAuthentication.authenticateUser = async () => 'cancelled';

    await renderApp(phone, '/settings');

    await screen.findByText('Your journal is locked');
    expect(await screen.findByText(phone.email, { includeHiddenElements: true })).not.toBeVisible();
  });
});

describe('legal screens', () => {
  it.each([
    ['/privacy', 'What we can see'],
    ['/terms', 'Your writing is yours'],
  ])('opens %s without an account', async (path, heading) => {
    await renderApp(await createSignedOutPhone(), path);

    expect(await screen.findByText(heading)).toBeOnTheScreen();
  });

  it('goes back to Welcome after a link opened it', async () => {
    await renderApp(await createSignedOutPhone(), '/terms');

    fireEvent.press(await screen.findByLabelText('Back'));

    await expectPathname('/welcome');
  });
});
