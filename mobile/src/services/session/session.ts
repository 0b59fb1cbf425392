import type { Session, User } from '@warranty-garage/domain';

import { createStore } from '@/lib/store';

import { readSecret, removeSecret, writeSecret } from '../device/secrets';
import { deviceStorage } from '../storage/json-storage';
import { type Account, openAccount } from './account';

const TOKEN = 'session-token';
const USER = 'user';

type SignedOutReason = 'never' | 'expired' | 'left';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignedOutReason }
  | { status: 'signedIn'; token: string; account: Account };

export const session = createStore<SessionState>({ status: 'restoring' });

function signedIn() {
  const state = session.get();
  return state.status === 'signedIn' ? state : undefined;
}

export const currentToken = (): string | undefined => signedIn()?.token;

export const currentAccount = (): Account | undefined => signedIn()?.account;

async function enter({ token, user }: Session): Promise<void> {
  const account = await openAccount(user);
  currentAccount()?.close();
  session.set({ status: 'signedIn', token, account });
}

export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([readSecret(TOKEN), deviceStorage.read<User>(USER)]).catch(() => []);
  if (token && user) return enter({ token, user });
  // The iOS keychain outlives a reinstall. A token with no user beside it is left from an earlier one.
  if (token) await removeSecret(TOKEN);
  session.set({ status: 'signedOut', reason: 'never' });
}

export async function beginSession(started: Session): Promise<void> {
  await deviceStorage.remove(USER);
  await writeSecret(TOKEN, started.token);
  await deviceStorage.write(USER, started.user);
  await enter(started);
}

export async function endSession(reason: SignedOutReason): Promise<void> {
  currentAccount()?.close();
  session.set({ status: 'signedOut', reason });
  await Promise.all([removeSecret(TOKEN), deviceStorage.remove(USER)]);
}

/** After a 401. The account's queue stays on the phone for its next sign-in. */
export async function expireSession(refusedToken: string): Promise<void> {
  if (refusedToken === currentToken()) await endSession('expired');
}
