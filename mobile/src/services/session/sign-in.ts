import * as Crypto from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand';

import { t } from '@/i18n';
import type { Units } from '@/lib/format';

import { createSession } from '@/services/api/account';
import { serverUrl } from '@/services/api/address';
import { ApiError, isApiError } from '@/services/api/errors';
import { checkConnection } from '@/services/connection';
import { returnUrl, visitHostedPage } from '@/services/device/hosted-page';
import { readSecret, removeSecret, writeSecret } from '@/services/device/secrets';
import { beginSession } from './session';

const ATTEMPT = 'sign-in-attempt';

export type SignInPage = 'sign-in' | 'create-account';

/** Stored, because the browser leaves the app and Android may end it while the page is open. */
interface Attempt {
  state: string;
  codeVerifier: string;
  redirectUri: string;
  destination: string;
}

export const signInProgress = createStore<{ busy: boolean; error?: string }>(() => ({ busy: false }));

/** Where to go once signed in: the link that the owner followed, or the Garage. */
export const destination = createStore(() => '/');

const randomText = () => Array.from(Crypto.getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');

async function challengeFor(verifier: string): Promise<string> {
  const encoding = Crypto.CryptoEncoding.BASE64;
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, { encoding });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

const MILE_REGIONS = ['US', 'GB', 'PR', 'GU', 'VI', 'AS', 'MP', 'LR', 'MM'];
const PSI_REGIONS = [...MILE_REGIONS, 'CA', 'MX', 'AU', 'NZ', 'IE', 'IN'];

function regionalUnits(): Units {
  const region = getLocales()[0].regionCode ?? 'US';
  return {
    distanceUnit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    pressureUnit: PSI_REGIONS.includes(region) ? 'psi' : 'kPa',
  };
}

async function reportingProgress(work: () => Promise<void>): Promise<void> {
  signInProgress.setState({ busy: true }, true);
  try {
    await work();
    signInProgress.setState({ busy: false, error: signInProgress.getState().error }, true);
  } catch (error) {
    const unreachable = isApiError(error) && error.isOffline;
    signInProgress.setState({ busy: false, error: unreachable ? error.message : t.account.welcome.failed }, true);
  }
}

async function redeem({ code, state }: Record<string, unknown>): Promise<void> {
  const attempt = JSON.parse((await readSecret(ATTEMPT)) ?? 'null') as Attempt | null;
  if (!attempt || attempt.state !== state || typeof code !== 'string') throw new Error('Not the sign-in we started.');
  await removeSecret(ATTEMPT);
  const started = await createSession({ code, codeVerifier: attempt.codeVerifier, redirectUri: attempt.redirectUri });
  destination.setState(attempt.destination);
  await beginSession(started);
}

let redeeming: { code: unknown; done: Promise<void> } | undefined;

/** Android reports the callback twice, as the browser's result and as a link. Its code is good only once. */
export function finishSignIn(query: Record<string, unknown>): Promise<void> {
  if (!redeeming || !query.code || redeeming.code !== query.code) {
    redeeming = { code: query.code, done: reportingProgress(() => redeem(query)) };
  }
  return redeeming.done;
}

export const startSignIn = (page: SignInPage): Promise<void> =>
  reportingProgress(async () => {
    // A browser withholds the hashing that PKCE needs from a page served over plain HTTP.
    if (globalThis.isSecureContext === false) throw new ApiError(0, { detail: t.account.welcome.needsHttps });
    if (!(await checkConnection())) throw new ApiError(0);
    const attempt: Attempt = {
      state: randomText(),
      codeVerifier: randomText(),
      redirectUri: returnUrl('auth-callback'),
      destination: destination.getState(),
    };
    await writeSecret(ATTEMPT, JSON.stringify(attempt));
    const query = new URLSearchParams({
      redirect_uri: attempt.redirectUri,
      code_challenge: await challengeFor(attempt.codeVerifier),
      code_challenge_method: 'S256',
      state: attempt.state,
      ...regionalUnits(),
    });
    const answer = await visitHostedPage(`${serverUrl}/auth/${page}?${query.toString()}`, attempt.redirectUri);
    if (answer) await finishSignIn(answer);
  });
