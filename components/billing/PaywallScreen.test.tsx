import { screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling, DEFAULT_BILLING_SETTINGS } from '@/dev/billing/fakeBilling';
import { expectPathname, pressButton, pressText } from '@/test/jest/actions';
import { createPhone, renderApp } from '@/test/jest/renderApp';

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

  it('purchases the selected plan', async () => {
    const phone = await createPhone('none');
    const purchase = jest.fn().mockResolvedValue('cancelled');
    const { createBilling } = phone.dependencies;
    phone.dependencies.createBilling = (api) => ({ ...createBilling(api), purchase });
    await renderApp(phone);

    await pressText('Monthly');
    await pressButton('Start trial');

    await waitFor(() => expect(purchase).toHaveBeenCalledWith('monthly'));
  });

  it('says so when there is nothing to restore', async () => {
    await renderApp(await createPhone('expired'));

    await pressButton('Restore');

    expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
  });

  it('opens again from the read-only banner', async () => {
    await renderApp(await createPhone('expired'));
    await pressText('Read your journal');

    await pressText('Read-only');

    await expectPathname('/paywall');
  });
});
