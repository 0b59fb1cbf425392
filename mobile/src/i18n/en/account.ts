export const account = {
  welcome: {
    headline: 'Know where you stand with everything you drive.',
    readings: { title: 'How is my car now?', body: 'Odometer, fuel, charge and tires.' },
    coverage: { title: 'What is still covered?', body: 'Factory warranty and your contracts.' },
    claims: { title: 'Where is my claim?', body: 'Every step, from opening to close.' },
    signIn: 'Sign in',
    createAccount: 'Create account',
    signingIn: 'Signing you in',
    failed: 'Sign-in didn’t finish. Try again.',
    expired: 'Your session ended. Sign in again to carry on.',
  },
  profile: { title: 'Profile' },
};
