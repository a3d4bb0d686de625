import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { enqueuePdf } from '@/services/imports/pdfQueue';
import { backUpPhoto } from '@/services/imports/photoBackups';
import { createJpeg } from '@/test/importFiles';
import { pressButton, pressControl } from '@/test/jest/actions';
import { createPhone, createSignedOutPhone, renderApp } from '@/test/jest/renderApp';

const mockCamera = { isGranted: true, takePictureAsync: jest.fn() };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: () => [null, async () => ({ granted: mockCamera.isGranted })],
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCamera);
      return <View testID="camera" {...props} />;
    },
  };
});
// Jest computes no layout.
jest.mock('./FittedFrame', () => ({
  FittedFrame: ({ renderContent }) => renderContent({ width: 300, height: 400 }),
}));

const getCamera = () => screen.getByTestId('camera', { includeHiddenElements: true });

async function createPhoto(phone, text) {
  const jpeg = await phone.devApi.drawSamplePage(text);
  return {
    name: 'page.jpg',
    uri: await phone.dependencies.temporaryFiles.createFile('page.jpg', jpeg),
  };
}

async function openReview(texts, initialUrl = '/add') {
  const phone = await createPhone();
  await renderApp(phone, initialUrl);
  await screen.findByText('Photo library');
  for (const text of texts)
    phone.dependencies.filePicker.nextFiles.push(await createPhoto(phone, text));
  await pressButton(/Photo library/);
  await screen.findByRole('button', { name: /^Add \d+ page/, disabled: false });
  return phone;
}

async function openCamera(isGranted) {
  mockCamera.isGranted = isGranted;
  const phone = await createPhone();
  await renderApp(phone, '/add');
  await pressButton(/Photograph your pages/);
  await screen.findByRole('button', { name: 'Choose from library' });
  return phone;
}

describe('Add Page', () => {
  it('shows the languages in the notice before the first page', async () => {
    const firstPhone = await createPhone();
    const phone = await createSignedOutPhone();
    await phone.joinAccount(firstPhone);
    await firstPhone.close();

    await renderApp(phone, '/add');

    expect(await screen.findByRole('button', { name: /Languages you write in/ })).toHaveTextContent(
      /English/,
    );
  });

  it('opens the photos of an interrupted pick in Review', async () => {
    const phone = await createPhone();
    await renderApp(phone);
    await screen.findByText('No pages yet today');
    phone.dependencies.filePicker.pendingFiles.push(await createPhoto(phone, 'Rain.'));

    await pressButton('Add page');

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('deletes a damaged photo backup when it is discarded', async () => {
    const phone = await createPhone();
    const { files } = phone.dependencies.fileStore;
    const { uri } = await createPhoto(phone, 'Rain.');
    await backUpPhoto(phone.journal, uri, { entryDate: '2027-01-06', usesWrittenDates: false });
    for (const file of files.values()) file.fill(0, -16);
    await renderApp(phone, '/add');
    await screen.findByText('A photo did not open');

    await pressButton('Discard');

    await waitFor(() => expect(files.size).toBe(0));
  });
});

describe('the camera', () => {
  it('offers the system settings when it is denied', async () => {
    await openCamera(false);

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('says so when it does not start', async () => {
    await openCamera(true);

    fireEvent(getCamera(), 'mountError');

    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openCamera(true);

    await pressButton('Turn the torch on');

    expect(getCamera()).toHaveProp('enableTorch', true);
  });

  it('keeps its photos for Review on a back action', async () => {
    const phone = await openCamera(true);
    mockCamera.takePictureAsync.mockResolvedValue(await createPhoto(phone, 'Rain.'));
    fireEvent(getCamera(), 'cameraReady');
    await pressButton('Take photo');
    await screen.findByText('Page 2');

    act(() => router.back());

    expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it('asks before a back action discards pages', async () => {
    await openReview(['Rain.', 'Sun.']);

    act(() => router.back());

    expect(await screen.findByText('Discard 2 pages?')).toBeOnTheScreen();
  });

  it('deletes the file of a removed page', async () => {
    const phone = await openReview(['Rain.', 'Sun.']);

    await pressButton('Remove this page');
    await pressButton('Remove');

    await waitFor(() => expect(phone.dependencies.temporaryFiles.files.size).toBe(1));
  });

  it('crops without a gesture', async () => {
    await openReview(['Rain.']);

    await pressButton('Crop');
    await pressControl('radio', 'Bottom');
    await pressButton('Trim more');

    expect(await screen.findByText('2% trimmed')).toBeOnTheScreen();
  });

  it('splits every spread', async () => {
    await openReview(['Rain.', 'Sun.']);

    await pressButton('Split');
    await pressButton('Split every photo');

    expect(await screen.findByText('Add 4 pages')).toBeOnTheScreen();
  });

  it('reaches a date in 1998 in six taps of the picker', async () => {
    await openReview(['Rain.']);
    await pressButton(/Written today/);

    await pressButton(/choose another month/);
    await pressButton(/choose another year/);
    await pressButton('Earlier years');
    await pressControl('radio', '1998');
    await pressControl('radio', 'Jan');
    await pressButton('Thursday 22 January 1998');

    expect(await screen.findByText('Thursday 22 January 1998')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-05', 'Written yesterday'],
    ['2027-01-07', 'Written today'],
  ])('opens with the route date %s as "%s"', async (date, expectedTitle) => {
    await openReview(['Rain.'], `/add?date=${date}`);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('saving ten pages with the default date', () => {
  async function saveLargeBatch() {
    const phone = await createPhone();
    const { filePicker, temporaryFiles } = phone.dependencies;
    await renderApp(phone, '/add');
    await screen.findByText('Photo library');
    phone.network.setIsOnline(false);
    for (let index = 0; index < 10; index += 1) {
      const uri = await temporaryFiles.createFile('page.jpg', await createJpeg(20 + index, 20));
      filePicker.nextFiles.push({ name: 'page.jpg', uri });
    }
    await pressButton(/Photo library/);
    await pressButton('Add 10 pages');
  }

  it('can use the dates on the pages', async () => {
    await saveLargeBatch();

    await pressButton('Use the dates on the pages');

    expect(await screen.findByRole('progressbar', { name: 'Pages read' })).toHaveTextContent(
      /0 of 10/,
    );
  });

  it('can keep that date', async () => {
    await saveLargeBatch();

    await pressButton('Add them to today');

    expect(await screen.findByText('10 pages today')).toBeOnTheScreen();
  });
});

describe('PendingPdfList', () => {
  it('shows why a PDF failed, until it is removed', async () => {
    const phone = await createPhone();
    const metadata = {
      name: 'scan.pdf',
      fileHash: 'ab',
      entryDate: '2027-01-06',
      usesWrittenDates: false,
      createdAtMs: 0,
    };
    await enqueuePdf(phone.journal, new Uint8Array(Buffer.from('%PDF-1.7')), metadata);
    await phone.waitForJobs();
    await renderApp(phone, '/pending');
    await screen.findByText('This PDF is damaged or incomplete.');

    await pressButton('Remove scan.pdf');
    await pressButton('Remove');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
