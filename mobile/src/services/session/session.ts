import type { Session, User } from '@warranty-garage/domain';
import { createStore } from 'zustand';

import { readSecret, removeSecret, writeSecret } from '@/services/device/secrets';
import { deviceStorage } from '@/services/storage/json-storage';
import { type Account, openAccount } from './account';

const TOKEN = 'session-token';
const USER = 'user';

type SignedOutReason = 'never' | 'expired' | 'deleted' | 'left';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignedOutReason }
  | { status: 'signedIn'; token: string; account: Account };

export const session = createStore<SessionState>(() => ({ status: 'restoring' }));

function signedIn() {
  const state = session.getState();
  return state.status === 'signedIn' ? state : undefined;
}

export const currentToken = (): string | undefined => signedIn()?.token;

export const currentAccount = (): Account | undefined => signedIn()?.account;

async function enter({ token, user }: Session): Promise<void> {
  const account = await openAccount(user);
  currentAccount()?.close();
  session.setState({ status: 'signedIn', token, account }, true);
}

export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([readSecret(TOKEN), deviceStorage.read<User>(USER)]).catch(() => []);
  if (token && user) return enter({ token, user });
  // The iOS keychain outlives a reinstall. A token with no user beside it is left from an earlier one.
  if (token) await removeSecret(TOKEN);
  session.setState({ status: 'signedOut', reason: 'never' }, true);
}

export async function beginSession(started: Session): Promise<void> {
  await deviceStorage.remove(USER);
  await writeSecret(TOKEN, started.token);
  await deviceStorage.write(USER, started.user);
  await enter(started);
}

export async function endSession(reason: SignedOutReason): Promise<void> {
  currentAccount()?.close();
  session.setState({ status: 'signedOut', reason }, true);
  await Promise.all([removeSecret(TOKEN), deviceStorage.remove(USER)]);
}

/** After a 401 with this problem code. */
export async function expireSession(refusedToken: string, code: string): Promise<void> {
  if (refusedToken === currentToken()) await endSession(code === 'account_deleted' ? 'deleted' : 'expired');
}
