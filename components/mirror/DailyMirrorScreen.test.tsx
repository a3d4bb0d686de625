import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone, renderApp } from '@/test/jest/renderApp';

describe('DailyMirrorScreen', () => {
  it('opens the cited page when the question is pressed', async () => {
    const phone = await createPhone();
    await phone.addPage('Walked to the river before anyone was up.');
    await phone.waitForJobs();
    await renderApp(phone, '/day/2027-01-06');

    fireEvent.press(await screen.findByText('A question for your next page'));

    expect(await screen.findByText('What we read')).toBeOnTheScreen();
  });
});
