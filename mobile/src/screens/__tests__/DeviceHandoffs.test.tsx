// What the app hands to the system's own screens, and what it does with each answer.
// The stand-ins give the results and error codes that are in each library's source.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { aClaim } from '@test/claims';
import { aContract, contractRoutes } from '@test/contracts';
import { aDeployment, aFileLink, anAsset, aReading, NOW, TODAY } from '@test/fixtures';
import { advance, fill, pickDate, press, relaunch, renderApp, setOnline } from '@test/render';
import { server } from '@test/server';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { localDate } from '@warranty-garage/domain';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
// A photo that can't be decoded goes as it is.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ renderAsync: () => Promise.reject(new Error('No decoder')) }) },
  SaveFormat: {},
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const isAndroid = Platform.OS === 'android';
const UNEXPECTED = 'Something went wrong. Try again.';
const PDF = '%PDF-1.4 policy';
const contract = aContract();

const codedError = (code: string) => Object.assign(new Error(code), { code });
const expectNoError = () => expect(screen.root.findAll(({ props }) => props.role === 'alert')).toEqual([]);

const open = (url: string, options = {}) =>
  renderApp(url, {
    assets: [anAsset({ reading: aReading() })],
    api: { ...contractRoutes(contract), 'GET /claims': [aClaim()] },
    ...options,
  });

async function openGlovebox() {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, target: any) => target.write(PDF));
  const file = { mimeType: 'application/pdf', sizeBytes: PDF.length, storageId: 's1', url: null };
  server.on('GET /assets/a1/documents', [
    { id: 'd1', assetId: 'a1', title: 'Policy', category: 'insurance', uploadedAt: NOW.toISOString(), ...file },
  ]);
  server.on('POST /file-links', aFileLink());
  await open('/glovebox');
}

describe('the dialer', () => {
  test.each([
    ['+1 (800) 555-0100', 'tel:+18005550100'],
    ['800.555.0100 ext. 12', 'tel:8005550100,12'],
    ['800-555-0100,2#', 'tel:8005550100,2%23'],
  ])('gets %s as %s', async (administratorPhone, url) => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await open('/contracts/c1', { deployment: aDeployment({ administratorPhone }) });
    await press('Call');
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('when the call doesn’t start, the number is shown', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await open('/contracts/c1');
    await press('Call');
    expect(screen.getByText('The call didn’t start. The number is 800-555-0100.')).toBeOnTheScreen();
  });
});

describe('the share sheet', () => {
  test('closing the app’s own sheet beneath it leaves the app usable', async () => {
    let dismiss;
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise((resolve) => (dismiss = resolve)));
    await openGlovebox();
    await press('More for Policy');
    await press('Share');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Policy\.pdf$/), {
      mimeType: 'application/pdf',
      dialogTitle: 'Policy.pdf',
    });
    await press('Close');
    await act(async () => dismiss());
    await press('Garage', 'tab');
    expect(screen.getByRole('tab', { name: 'Garage', selected: true })).toBeOnTheScreen();
  });

  test('a refused file is reported, and can be shared again', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(codedError('ERR_SHARING_FAILED'));
    await openGlovebox();
    await press('More for Policy');
    await press('Share');
    expect(await screen.findByText(UNEXPECTED)).toBeOnTheScreen();
    await press('Share');
    expect(shareAsync).toHaveBeenCalledTimes(2);
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('text is copied if the sheet is refused, but not if it is cancelled', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });
    await open('/contracts/c1');
    await press('Shop card');
    await press('Share');
    expect(setStringAsync).not.toHaveBeenCalled();
    share.mockRejectedValueOnce(new Error('Failed to open share dialog'));
    await press('Share');
    expect(setStringAsync).toHaveBeenCalledWith(share.mock.lastCall![0].message);
    expect(screen.getByRole('button', { name: /Copied/ })).toBeOnTheScreen();
  });
});

describe('the file viewer', () => {
  async function openSavedCopy() {
    await openGlovebox();
    await press(/^Policy/);
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/read');
    await setOnline(false);
    await press(/^Policy/);
  }

  test('gets the saved copy when offline', async () => {
    await openSavedCopy();
    if (isAndroid) {
      const intent = expect.objectContaining({ type: 'application/pdf', flags: 1 });
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent);
      expect(shareAsync).not.toHaveBeenCalled();
    } else expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe(PDF);
  });

  test('a phone with no browser says that the file didn’t open', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('No matching browser activity found'));
    await openGlovebox();
    await press(/^Policy/);
    expect(await screen.findByText(UNEXPECTED)).toBeOnTheScreen();
  });

  if (isAndroid) {
    test.each([
      ['a phone with no viewer gets the share sheet', new Error('No Activity found to handle Intent'), 1],
      ['a double tap doesn’t add the share sheet', codedError('E_ACTIVITY_ALREADY_STARTED'), 0],
    ])('%s', async (_, error, shares) => {
      jest.mocked(startActivityAsync).mockRejectedValueOnce(error);
      await openSavedCopy();
      expect(shareAsync).toHaveBeenCalledTimes(shares);
    });
  }
});

describe('the pickers', () => {
  function aPhoto(): any {
    const file = new File(Paths.cache, 'Dent.heic');
    file.write('\0\0\0\x18ftypheic');
    return { canceled: false, assets: [{ uri: file.uri, fileName: file.name, name: file.name }] };
  }

  test.each([
    ['Camera', ImagePicker.launchCameraAsync, { cameraType: 'back' }, 'Photo'],
    ['Photos', ImagePicker.launchImageLibraryAsync, { allowsMultipleSelection: false, selectionLimit: 1 }, 'Dent'],
    ['Files', getDocumentAsync, { multiple: false, type: expect.arrayContaining(['application/pdf']) }, 'Dent'],
  ])('%s: a failure is reported, a cancel is not, and a choice is taken', async (source, picker, options, title) => {
    const launch = picker as jest.Mock;
    await open('/asset/a1/add-document');
    launch.mockRejectedValueOnce(new Error('Failed to pick'));
    await press(source);
    expect(await screen.findByText(/Couldn’t read that file/)).toBeOnTheScreen();

    launch.mockResolvedValueOnce({ canceled: true, assets: null });
    await press(source);
    expectNoError();

    launch.mockResolvedValueOnce(aPhoto());
    await press(source);
    expect(launch).toHaveBeenLastCalledWith(expect.objectContaining(options));
    expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
    expect((await relaunch()).getPathname()).toBe('/');
  });

  test('a claim’s camera stays closed without its permission, and Photos still works', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as any);
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(aPhoto());
    await open('/claim-form/c1');
    await press('Add photo');
    await press('Camera');
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    await press('Photos');
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      allowsMultipleSelection: true,
      selectionLimit: 10,
    });
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  if (isAndroid) {
    async function endAppBehindCamera(pendingResult: object | null) {
      jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
      jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(pendingResult as any);
      await press('Camera');
      return relaunch();
    }

    test('a photo taken while Android ended the app returns to its claim form, once', async () => {
      await open('/claim-form/c1');
      await fill('Repair facility', 'Hill Street Motors');
      await press('Add photo');
      await endAppBehindCamera(aPhoto());
      expect(await screen.findAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
      expect(screen.getByDisplayValue('Hill Street Motors')).toBeOnTheScreen();
      expect((await relaunch()).getPathname()).toBe('/');
    });

    test('a recovered photo returns to Add document', async () => {
      await open('/asset/a1/add-document');
      await endAppBehindCamera(aPhoto());
      expect(await screen.findByDisplayValue('Photo')).toBeOnTheScreen();
    });

    test('if the photo can’t be recovered, its screen reopens and says so', async () => {
      await open('/claims/cl1');
      await press('Add photo');
      const app = await endAppBehindCamera(null);
      expect(await screen.findByText(/closed before it got your file/)).toBeOnTheScreen();
      await advance(50);
      expect(app.getPathname()).toBe('/claims/cl1');
    });
  }
});

test('the date picker gets the allowed days; a cancel keeps the date, and a choice is that calendar day', async () => {
  const shownDate = () => screen.getByRole('button', { name: 'Date of loss' }).props.accessibilityValue.text;
  await open('/claim-form/c1');
  await press('Date of loss');
  const given = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
    : screen.getByTestId('date-picker').props;
  const [minimumDate, today] = [localDate(contract.startDate), localDate(TODAY)];
  expect(given).toMatchObject({ mode: 'date', value: today, minimumDate, maximumDate: today });

  // Android's dialog reports nothing on a cancel.
  if (!isAndroid) {
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, localDate('2026-06-02'));
    await press('Close');
  }
  expect(shownDate()).toBe('Jun 15, 2026');
  await pickDate('Date of loss', '2026-06-01');
  expect(shownDate()).toBe('Jun 1, 2026');
});

describe('the sign-in browser', () => {
  test('opens a private session, and closing it is no error', async () => {
    const app = await renderApp('/', { user: null });
    for (const type of ['cancel', 'dismiss']) {
      jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type } as any);
      await press('Sign in');
      expectNoError();
    }
    const [page, returnTo, options] = jest.mocked(openAuthSessionAsync).mock.calls[1]!;
    expect(new URL(page).searchParams.get('redirect_uri')).toBe(returnTo);
    expect(options).toEqual({ preferEphemeralSession: true });
    expect(app.getPathname()).toBe('/welcome');
  });

  test.each([
    ['won’t open', () => Promise.reject(new Error('No matching browser activity found'))],
    ['returns a refusal', async (_, returnTo) => ({ type: 'success', url: `${returnTo}?error=access_denied` })],
  ])('when it %s, Welcome says so each time', async (_, answer) => {
    await renderApp('/', { user: null });
    for (const button of ['Sign in', 'Retry']) {
      jest.mocked(openAuthSessionAsync).mockImplementationOnce(answer as any);
      await press(button);
      expect(await screen.findByText(/Sign-in didn’t finish/)).toBeOnTheScreen();
    }
    expect(server.requests('POST /auth/session')).toEqual([]);
  });
});
