import { screen } from '@testing-library/react-native';
import { createFakeBilling, DEFAULT_BILLING_SETTINGS } from '@/dev/billing/fakeBilling';
import { expectPathname, pressText } from '@/test/jest/actions';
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

  it('opens again from the read-only banner', async () => {
    await renderApp(await createPhone('expired'));
    await pressText('Read your journal');

    await pressText('Read-only');

    await expectPathname('/paywall');
  });
});
