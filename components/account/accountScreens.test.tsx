import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '@/test/jest/actions';
import { createPhone, renderApp } from '@/test/jest/renderApp';

async function renderWithPage(path) {
  const phone = await createPhone();
  await phone.addPage('Walked to the river.');
  await phone.waitForJobs();
  await renderApp(phone, path);
  return phone;
}

describe('Export everything', () => {
  it('hands the archive to the share sheet', async () => {
    const { sharing } = (await renderWithPage('/export')).dependencies;

    await pressButton('Create export');
    await pressButton('Save or share');

    await waitFor(() =>
      expect([...sharing.archivesByName.keys()]).toEqual(['Longhand-2027-01-06.zip']),
    );
  });

  it('deletes the archive when the user leaves', async () => {
    const { temporaryFiles } = (await renderWithPage('/export')).dependencies;
    await pressButton('Create export');
    await screen.findByText('Your export is ready');
    expect(temporaryFiles.files.size).toBe(1);

    await pressButton('Back');

    await waitFor(() => expect(temporaryFiles.files.size).toBe(0));
  });

  it('succeeds on a retry after a failure', async () => {
    const { temporaryFiles } = (await renderWithPage('/export')).dependencies;
    jest.spyOn(temporaryFiles, 'createWriter').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Create export');
    await screen.findByText('The export did not finish');

    await pressButton('Try again');

    expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('erases the phone after the confirmation', async () => {
    const { databases } = (await renderWithPage('/delete-account')).dependencies;

    await pressButton('Delete my account');
    await pressButton('Delete everything');

    await waitFor(() => expect(databases.databasesByName.size).toBe(0));
  });

  it('completes an unconfirmed deletion on reconnection', async () => {
    const { network } = await renderWithPage('/delete-account');
    network.interceptor = async (request, forwardRequest) => {
      if (request.method === 'DELETE') network.setIsOnline(false);
      const response = await forwardRequest();
      if (await network.connectivity.checkIsOnline()) return response;
      throw new TypeError('Network request failed');
    };
    await pressButton('Delete my account');
    await pressButton('Delete everything');
    await screen.findByText('We could not confirm the deletion');

    network.interceptor = null;
    act(() => network.setIsOnline(true));

    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  });
});
