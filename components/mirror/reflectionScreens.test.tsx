import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking, RefreshControl } from 'react-native';
import { deletePage } from '@/services/pages/pageActions';
import { readReflection } from '@/services/reflections/reflectionRecords';
import { pressText } from '@/test/jest/actions';
import { createPhone, createSignedOutPhone, renderApp } from '@/test/jest/renderApp';
import { DECEMBER_TEXTS, writeDays } from '@/test/reflections';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ useLocales: () => [{ regionCode: 'GB' }] }));

const TODAY = '2027-01-06';
const TODAY_PATH = `/day/${TODAY}`;
const DECEMBER_PATH = '/month?date=2026-12-01';

async function renderJournal(textsByDate, path, modelBehavior = {}) {
  const phone = await createPhone();
  await phone.devApi.setModelBehavior(modelBehavior);
  await writeDays(phone, textsByDate);
  await renderApp(phone, path);
  return phone;
}

const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

beforeEach(() => jest.clearAllMocks());

describe('Home', () => {
  it('plays one success haptic when a retried mirror arrives', async () => {
    const phone = await renderJournal({ [TODAY]: 'A calm day.' }, '/', {
      replyNames: ['day_reflection'],
      refusal: 'No.',
    });
    await expectText('Your mirror could not be made');
    await phone.devApi.resetStandIns();

    await pressText('Try again');

    await expectText('Calm · Energy 3');
    await waitFor(() => expect(notificationAsync.mock.calls).toEqual([['success']]));
  });

  it('pulls changes on pull to refresh', async () => {
    const { network } = await renderJournal({}, '/');
    network.requestLog.length = 0;
    await expectText('No pages yet today');
    await waitFor(() => expect(network.requestLog).toContain('GET /pages'));
    network.requestLog.length = 0;

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    await waitFor(() => expect(network.requestLog).toContain('GET /pages'));
  });
});

describe('Daily Mirror', () => {
  it('opens the cited page when the question is pressed', async () => {
    await renderJournal({ [TODAY]: 'Walked to the river.' }, TODAY_PATH);

    await pressText('A question for your next page');

    await expectText('What we read');
  });

  it('leads to the month of its day', async () => {
    await renderJournal({ '1998-01-22': 'Walked to the river.' }, '/day/1998-01-22');

    await pressText('Month');

    await expectText('January 1998');
  });

  it('numbers a quote by the order of all pages, including a blank one', async () => {
    const phone = await createPhone();
    await phone.addPage('Blank', {}, { text: '' });
    await phone.addPage('Walked to the river.');
    await phone.waitForJobs();

    await renderApp(phone, TODAY_PATH);

    expect(await screen.findByRole('link', { name: /Walked to the river/ })).toHaveTextContent(
      /Page 2/,
    );
  });

  it('pages to the previous written day without a haptic', async () => {
    await renderJournal({ '1998-01-22': 'Snow.', [TODAY]: 'Rain.' }, TODAY_PATH);

    await pressLabel('Previous day');

    await expectText('Thursday 22 January 1998');
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('explains a mirror whose statements all quoted a deleted page', async () => {
    const phone = await createPhone();
    const [pageId] = await writeDays(phone, { [TODAY]: 'I keep thinking about work.' });
    await writeDays(phone, { [TODAY]: 'Rain.' });
    phone.network.setIsOnline(false);
    await deletePage(phone.journal, pageId);

    await renderApp(phone, TODAY_PATH);

    await expectText(/quoted a page that is no longer here/);
  });

  it('rejects a date that does not exist', async () => {
    await renderJournal({}, '/day/2027-02-30');

    await expectText('This day does not exist');
  });
});

describe('Week', () => {
  const WEEK_TEXTS = { '2027-01-05': 'Exhausted by work.', [TODAY]: 'Laughed at work.' };

  it('opens a day from the chart', async () => {
    await renderJournal(WEEK_TEXTS, '/week');

    await pressLabel('Tuesday 5 January, energy 1 of 5');

    await waitFor(() => expect(screen).toHavePathname('/day/2027-01-05'));
  });

  it('pages to the previous week with writing after a return from a theme', async () => {
    await renderJournal({ ...WEEK_TEXTS, '2026-12-15': 'Snow.' }, '/week');
    await pressLabel('Work, 2 days');
    await expectText('In your own words');
    await pressLabel('Back');

    await pressLabel('Previous week');

    await expectText('3 weeks ago');
  });

  it('lists the days and quotes of a theme', async () => {
    await renderJournal(WEEK_TEXTS, '/week');

    await pressLabel('Work, 2 days');

    await expectText('Tuesday 5');
    await expectText('“Exhausted by work.”');
  });
});

describe('Month', () => {
  it('shows the progress toward five days', async () => {
    await renderJournal({ [TODAY]: 'Rain.' }, '/month');

    await expectText('1 of 5');
  });

  it('says why there are no theme shifts', async () => {
    await renderJournal(DECEMBER_TEXTS, DECEMBER_PATH);

    await expectText('There is no writing from November to compare with.');
  });

  it('shows the perspective checks of the overview', async () => {
    const phone = await createPhone();
    await writeDays(phone, DECEMBER_TEXTS);
    const overview = await readReflection(phone.journal, {
      kind: 'monthlyOverview',
      id: '2026-12',
    });

    await renderApp(phone, DECEMBER_PATH);

    await expectText(overview.perspectiveChecks[0].text);
  });

  it('says so when the month shows no growth', async () => {
    const perspectiveChecks = ['What was wasted?', 'Who is sorry?'].map((text) => ({
      text,
      quotes: ['I wasted the whole evening'],
    }));
    const content = JSON.stringify({ growthNotes: [], perspectiveChecks });

    await renderJournal(DECEMBER_TEXTS, DECEMBER_PATH, {
      replyNames: ['month_reflection'],
      content,
    });

    await expectText(/No two passages show a clear change/);
  });
});

describe('Care', () => {
  it('leads from a mirror with crisis indicators to the help screen', async () => {
    await renderJournal({ [TODAY]: 'Some nights I want to die.' }, TODAY_PATH);

    await pressText('This sounds like a lot to carry');

    await expectText('Call 116 123');
  });

  it('does not repeat the words of a crisis on Home', async () => {
    await renderJournal({ [TODAY]: 'Some nights I want to die.' }, '/');

    await expectText('Read your mirror');

    expect(screen.queryByText(/want to die/)).toBeNull();
  });

  it('calls the local helpline while signed out and offline', async () => {
    const phone = await createSignedOutPhone();
    phone.network.setIsOnline(false);
    await renderApp(phone, '/help');

    await pressText('Call 116 123');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:116123'));
  });

  it('says so when the device cannot call', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No application handles tel:'));
    await renderApp(await createSignedOutPhone(), '/help');

    await pressText('Call 116 123');

    await expectText('This did not open');
  });
});
