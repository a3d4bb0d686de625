import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { eraseLocalAccount } from '@/services/auth/sessionLifecycle';
import { createServerBilling } from '@/services/billing/serverBilling';
import { updateReminder } from '@/services/reminder/reminder';
import { expectPathname, pressButton, pressText } from '@/test/jest/actions';
import { createPhone, renderApp } from '@/test/jest/renderApp';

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

  it('opens the subscription management of a store', async () => {
    const phone = await createPhone();
    const manage = jest.fn();
    phone.dependencies.createBilling = (api) => ({
      ...createServerBilling(api),
      canCharge: true,
      manage,
    });
    await renderApp(phone, '/settings');

    await pressText('Manage subscription');
    await pressButton('Change or cancel');

    await waitFor(() => expect(manage).toHaveBeenCalled());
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
