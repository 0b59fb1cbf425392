import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type Asset, type Day, type Deployment, localDate, type User } from '@warranty-garage/domain';
import { renderRouter } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Platform, ScrollView } from 'react-native';

import { currentAccount, session } from '@/services/session/session';
import { destination, signInProgress } from '@/services/session/sign-in';

import { aDeployment, anAsset, aUser, NOW } from './fixtures';
import { type Answer, server } from './server';

interface Options {
  assets?: Asset[];
  /** Null starts signed out. */
  user?: User | null;
  deployment?: Deployment;
  api?: Record<string, Answer>;
}

/** Moves the fake clock on, running the timers and promises that fall due. */
export const advance = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

let app: ReturnType<typeof renderRouter> | undefined;

function quit() {
  currentAccount()?.close();
  session.setState({ status: 'restoring' }, true);
  signInProgress.setState({ busy: false }, true);
  destination.setState('/');
  onlineManager.setOnline(true);
}

async function launch(url: string) {
  quit();
  app = renderRouter('src/app', { initialUrl: url });
  await advance(50);
  await advance(50);
  return app;
}

/** Mounts the whole app at a route, with its real router, providers, storage and API client, on a fake clock. */
export async function renderApp(url = '/', options: Options = {}) {
  const { assets = [anAsset()], user = aUser(), deployment = aDeployment(), api = {} } = options;
  jest.useFakeTimers({ now: NOW });
  Object.entries(api).forEach(([route, answer]) => server.on(route, answer));
  server.byDefault('GET /me', user ?? aUser());
  server.byDefault('GET /deployment', deployment);
  server.byDefault('GET /assets', assets);
  for (const list of [
    '/contracts',
    '/contract-notices',
    '/claims',
    '/file-lists',
    '/manual-places',
    '/assets/:id/documents',
    '/assets/:id/manuals',
  ]) {
    server.byDefault(`GET ${list}`, []);
  }
  if (user) {
    await SecureStore.setItemAsync('session-token', 'token');
    await AsyncStorage.setItem('device/user', JSON.stringify(user));
  }
  return launch(url);
}

/** Ends the app and starts it again with only what it had stored. */
export async function relaunch(url = '/') {
  await advance(1000);
  app?.unmount();
  return launch(url);
}

export async function setOnline(online: boolean) {
  server.reachable = online;
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: online } as any);
  await advance(50);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance(50);
}

export async function fill(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advance(0);
}

/** Goes through the platform's own date picker. */
export async function pickDate(label: string, day: Day) {
  await press(label);
  if (Platform.OS === 'android') {
    const { onValueChange } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
    return act(async () => onValueChange!({} as any, localDate(day)));
  }
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, localDate(day));
  await press('Done');
}

export async function pullToRefresh() {
  const body = screen.UNSAFE_getAllByType(ScrollView).findLast((view) => view.props.refreshControl);
  await act(async () => body!.props.refreshControl.props.onRefresh());
  await advance(50);
}
