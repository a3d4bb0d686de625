import { screen } from '@testing-library/react-native';
import { AppLock } from '@/services/lock/appLock';
import { createPhone, renderApp } from '@/test/jest/renderApp';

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
