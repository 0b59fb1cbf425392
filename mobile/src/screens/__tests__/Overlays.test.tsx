import { aClaim } from '@test/claims';
import { aContract, contractRoutes } from '@test/contracts';
import { advance, fill, press, renderApp, setOnline } from '@test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { showToast } from '@/components/ui/Toast';

const api = contractRoutes(aContract());
const backListeners = new Set<() => unknown>();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

const androidBack = () => [...backListeners].reverse().some((listener) => listener());
const announced = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls.map(([text]) => text);
const focused = () => (jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall![0] as any).props;

test.each([
  ['Android’s Back', androidBack],
  ['VoiceOver’s escape', () => fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape')],
  ['a tap outside', () => screen.getByTestId('backdrop', { includeHiddenElements: true }).props.onResponderRelease()],
])('a dropdown takes the screen reader’s focus, and %s closes it and gives the focus back', async (_, dismiss) => {
  const app = await renderApp('/contracts/c1', { api });
  await press(/^Switch asset\./);
  await advance(200);
  expect(focused().role).toBe('heading');
  expect(screen.queryByRole('tab')).toBeNull();

  await act(async () => void dismiss());
  await advance(200);
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(focused().accessibilityLabel).toMatch(/^Switch asset\./);
  expect(app.getPathname()).toBe('/contracts/c1');
});

test('a sheet closes when a link leads away from its screen', async () => {
  await renderApp('/contracts/c1', { api });
  await press('Shop card');
  await act(async () => router.navigate('/glovebox'));
  expect(await screen.findByRole('tab', { name: 'Glovebox', selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the photo viewer zooms, and starts each photo zoomed out', async () => {
  const photos = ['p1', 'p2'].map((id) => ({ id, title: id, mimeType: 'image/jpeg', sizeBytes: 4 }));
  await renderApp('/claims/cl1', { api: { ...api, 'GET /claims': [aClaim({ photos, photoIds: ['p1', 'p2'] })] } });
  await press('Photo 1');
  fireEvent(screen.getByTestId('zoomable'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  await press('Next photo');
  expect(announced()).toContain('Photo 2 of 2');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a failed Save is announced each time', async () => {
  await renderApp('/asset/a1/edit');
  await fill('Make', '');
  await press('Save');
  await press('Save');
  expect(announced().filter((text) => text === 'Check the marked fields.')).toHaveLength(2);
  expect(announced()).toContain(screen.getByRole('alert').props.children);

  await fill('Make', 'Honda');
  await fill('Nickname', 'Commuter');
  await setOnline(false);
  await press('Save');
  await press('Save');
  expect(announced().filter((text) => text.startsWith('Can’t reach the server'))).toHaveLength(2);
});

test('the claim’s description grows instead of scrolling, so that iOS moves it above the keyboard', async () => {
  await renderApp('/claim-form/c1', { api });
  expect(await screen.findByLabelText('What happened?')).toHaveProp('scrollEnabled', false);
});

test('a toast’s action outlasts a plain toast, and runs once on a double tap', async () => {
  await renderApp('/');
  const onPress = jest.fn();
  act(() => showToast('Photo removed', 'good', { label: 'Undo', onPress }));
  await advance(7000);
  const undo = screen.getByRole('button', { name: 'Undo' });
  act(() => [1, 2].forEach(() => fireEvent.press(undo)));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Photo removed')).toBeNull();
});
