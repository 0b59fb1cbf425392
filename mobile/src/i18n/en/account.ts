import { plural } from '@/i18n/plural';

const ADMINISTRATOR = 'Your contract administrator';

export const account = {
  welcome: {
    headline: 'Always know where you stand.',
    readings: { title: 'How is my car now?', body: 'Odometer, fuel, charge and tires.' },
    coverage: { title: 'What is still covered?', body: 'Factory warranty and your contracts.' },
    claims: { title: 'Where is my claim?', body: 'Every step, from opening to close.' },
    providedBy: (administrator: string) => `Provided by ${administrator}`,
    privacy: 'Privacy policy',
    signIn: 'Sign in',
    createAccount: 'Create account',
    signingIn: 'Signing you in',
    failed: 'Sign-in didn’t finish. Try again.',
    needsHttps: 'A browser can sign in only at an https:// address, or at localhost.',
    expired: 'Your session ended. Sign in again to carry on.',
    deleted: 'Your session ended. This account was deleted.',
  },
  noPhone: 'Look for the phone number on your contract.',
  profile: {
    title: 'Profile',
    name: 'Your name',
    changeName: 'Change name',
    account: 'Account',
    help: 'Help',
    helpBody: (administrator: string | null) =>
      `${administrator ?? ADMINISTRATOR} answers questions about contracts and claims.`,
  },
  units: {
    title: 'Units',
    distance: 'Distance',
    pressure: 'Tire pressure',
    names: { mi: 'Miles', km: 'Kilometers', psi: 'psi', kPa: 'kPa' },
  },
  signOut: {
    action: 'Sign out',
    title: (count: number) => `${plural(count, 'item hasn’t', 'items haven’t')} been sent`,
    body: 'Unsent items and drafts stay on this phone for your next sign-in here.',
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    body: 'Your assets and documents are removed, and your cars are disconnected. This can’t be undone.',
    kept: (administrator?: string | null) =>
      `${administrator ?? ADMINISTRATOR} keeps your contracts, claims and claim photos. Your coverage is not canceled.`,
    unsent: (count: number) => `${plural(count, 'unsent item')} will be discarded.`,
    confirm: 'Delete my account',
    done: 'Your account was deleted.',
  },
};
