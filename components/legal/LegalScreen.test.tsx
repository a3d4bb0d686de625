import { fireEvent, screen } from '@testing-library/react-native';
import { expectPathname } from '@/test/jest/actions';
import { createSignedOutPhone, renderApp } from '@/test/jest/renderApp';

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
