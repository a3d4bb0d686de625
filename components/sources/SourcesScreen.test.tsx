import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@/test/jest/actions';
import { createPhone, renderApp } from '@/test/jest/renderApp';
import { TestTablet } from '@/test/TestTablet';

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('the tablet screens', () => {
  it('pair a reMarkable and sync the picked notebook', async () => {
    const phone = await createPhone();
    await TestTablet.create(phone.devApi, 'remarkable');
    await renderApp(phone, '/sources');

    await pressButton('Connect, reMarkable');
    await fillField('One-time code', ' LONG-HAND ');
    await pressButton('Connect');
    fireEvent.press(await screen.findByText('Work'));
    await pressButton('Sync 1 notebook');

    expect(await screen.findByText('1 page came in.')).toBeOnTheScreen();
  });

  it('resend the Supernote code', async () => {
    const phone = await createPhone();
    const { clouds } = await TestTablet.create(phone.devApi, 'supernote');
    await renderApp(phone, '/sources/supernote/connect');

    await fillField('Supernote e-mail', 'writer@example.com');
    await fillField('Supernote password', 'longhand');
    await pressButton('Continue');
    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
    expect(await clouds.getCounts('supernote')).toMatchObject({ sentCodeCount: 2 });
  });

  it('disconnect a tablet while offline', async () => {
    const phone = await createPhone();
    const tablet = await TestTablet.create(phone.devApi, 'supernote');
    await tablet.connect(phone);
    phone.network.setIsOnline(false);
    await renderApp(phone, '/sources/supernote');

    await pressButton('Disconnect');
    await screen.findByText('Disconnect Supernote?');
    await pressButton('Disconnect');

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  });

  it('show the list for a link to an unknown tablet', async () => {
    await renderApp(await createPhone(), '/sources/typewriter/connect');

    expect(await screen.findByText('Close the tablet, and the page is here')).toBeOnTheScreen();
  });
});
