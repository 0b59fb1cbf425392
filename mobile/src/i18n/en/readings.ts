import type { ChargingState, ConnectError, TirePosition, Trouble } from '@warranty-garage/domain';

import { plural } from '@/i18n/plural';

interface Explanation {
  title: string;
  message: string;
}

export const readings = {
  editAsset: 'Edit asset',
  odometer: {
    label: 'Odometer',
    update: 'Update',
    updateLabel: 'Update odometer',
    enter: 'Enter odometer',
    none: 'Not entered yet',
    why: 'It shows how much distance your coverage has left.',
    source: { car: (age: string) => `From your car, ${age}`, typed: (age: string) => `Typed by you, ${age}` },
    notReported: {
      declined: 'Your car doesn’t share its odometer.',
      unsupported: 'Your car can’t report its odometer.',
    },
    waiting: 'Queued, will send when online',
    held: (distance: string) =>
      `Your car also reported ${distance}. That looks wrong, so it doesn’t count until the car confirms it.`,
    field: 'Odometer now',
    last: (distance: string, age: string) => `Last: ${distance}, ${age}`,
    correctable: 'Made a mistake? Type it again. The latest figure counts.',
    carWins: 'Your car’s next report will replace this.',
    lower: (distance: string) =>
      `That’s lower than the last figure, ${distance}. Save it if you’re correcting a mistake.`,
    leap: (distance: string) => `That’s ${distance} more than the last figure. Check it before you save.`,
    saved: 'Odometer updated',
    notForThis: { title: 'This asset has no odometer', body: 'Its coverage goes by time alone.' },
  },
  live: {
    title: 'Live readings',
    stale: 'Stale',
    updated: (age: string) => `Updated ${age}`,
    nothingYet: 'Waiting for the car’s first report',
    refresh: 'Refresh readings',
    parked: 'Probably parked',
    asleep: 'The car is asleep',
    unreachable: 'Couldn’t get newer ones',
    offline: 'Paused offline',
    staleAge: (age: string) => `Stale · ${age}`,
  },
  missing: { unknown: 'Unknown', declined: 'Not shared', unsupported: 'Not supported' },
  noFigure: '–',
  fuel: 'Fuel',
  battery: 'Battery',
  tank: {
    low: 'Running low',
    underHalf: 'Under half',
    half: 'About half',
    overHalf: 'Over half',
    full: 'Full or nearly',
  },
  percent: (figure: string) => `${figure}%`,
  charging: { charging: 'Charging', plugged: 'Plugged in', unplugged: 'Unplugged' } satisfies Record<
    ChargingState,
    string
  >,
  chargingMissing: (reason: string) => `Charging: ${reason.toLowerCase()}`,
  tires: {
    title: 'Tire pressure',
    names: { fl: 'Front left', fr: 'Front right', rl: 'Rear left', rr: 'Rear right' } satisfies Record<
      TirePosition,
      string
    >,
    low: 'Low',
    needAir: (count: number) => (count === 1 ? '1 needs air' : `${count} need air`),
    lookUp: 'Find the right pressure',
    search: 'tire pressure',
  },
  revoked: { title: 'Your car stopped sharing', message: 'These are its last readings. Reconnect to get new ones.' },
  troubles: {
    maker_account: {
      title: 'Check your account with the car’s maker',
      message:
        'Its connected service may have lapsed, or the car is no longer in it. Readings resume once that is fixed.',
    },
    remote_access_off: {
      title: 'Remote access is off',
      message: 'Turn it on in the car’s settings or the maker’s app, and readings resume.',
    },
    unsupported: { title: 'This car can’t send readings', message: 'You can still type the odometer.' },
    different_car: {
      title: 'A different car was connected',
      message: 'Its VIN doesn’t match this one, so its readings were removed. Check the VIN, or connect again.',
    },
  } satisfies Record<Exclude<Trouble, 'asleep' | 'provider'>, Explanation>,
  connect: {
    action: 'Connect vehicle',
    reconnect: 'Reconnect',
    manage: 'Manage connection',
    invite: 'See your car from here',
    inviteBody: 'Live odometer, fuel, battery and tires.',
    notSetUp: {
      title: 'Connecting isn’t set up',
      body: 'This service doesn’t offer live readings yet. You can type the odometer instead.',
    },
    notForThis: { title: 'This asset can’t be connected', body: 'Live readings are for cars and trucks.' },
    connected: 'Connected',
    connectedBody: 'Your car shares its readings.',
    reads: 'What the app reads',
    readsList: {
      odometer: 'Odometer',
      fuel: 'Fuel level',
      battery: 'Battery',
      charging: 'Charging',
      tires: 'Tire pressure',
    },
    readsVin: 'VIN and model',
    promiseTitle: 'It only reads',
    promise: 'It can’t locate, unlock or start your car, and never sees your password. Disconnect any time.',
    next: 'Next, you sign in to your car maker’s account through Smartcar.',
    nextSimulated: 'Next, you choose a simulated car. No real car is involved.',
    proceed: 'Continue',
    again: 'Change what’s shared',
    tryAgain: 'Try again',
    finishing: 'Checking that it’s your car…',
    done: 'Vehicle connected',
    needsNetwork: 'You need to be online to change the connection.',
    failed: 'Couldn’t connect',
    disconnect: 'Disconnect',
    disconnectYes: 'Yes, disconnect',
    disconnectTitle: (name: string) => `Disconnect ${name}?`,
    disconnectBody: 'Live readings stop and access is revoked. The last odometer is kept.',
    disconnected: 'Vehicle disconnected',
    errors: {
      declined: { title: 'Nothing was shared', message: 'You didn’t allow access.' },
      cancelled: { title: 'Not connected', message: 'You came back before finishing.' },
      incompatible: {
        title: 'This car can’t be connected',
        message: 'Its maker doesn’t offer readings for it. You can type the odometer instead.',
      },
      no_subscription: {
        title: 'The maker’s connected service isn’t active',
        message: 'Turn it on in your car maker’s app, then try again.',
      },
      no_vehicles: {
        title: 'That account has no cars',
        message: 'Add this car in your car maker’s app, then try again.',
      },
      misconfigured: {
        title: 'Connecting isn’t set up correctly',
        message: 'The fault is ours. Let your contract administrator know.',
      },
      provider_down: { title: 'The connection service had a problem', message: 'Try again in a few minutes.' },
      expired: { title: 'That took too long', message: 'Start again. You have 30 minutes to finish.' },
    } satisfies Record<ConnectError, Explanation>,
  },
  simulator: { chip: 'Simulated', controls: 'Simulator controls', body: 'Drive, charge or deflate a tire' },
  shortcuts: {
    title: 'Coverage and papers',
    warranty: 'Warranty',
    contracts: 'Contracts',
    claims: 'Claims',
    manuals: 'Manuals',
    glovebox: 'Glovebox',
    noContracts: 'Link a protection contract',
    activeContracts: (active: number, all: number) =>
      active === all ? `${active} active` : `${active} of ${all} active`,
    probablyEnded: (summary: string, count: number) => `${summary}, but ${count} probably ended`,
    noClaims: 'No claims',
    openClaims: (count: number, status: string) => `${count} open · ${count > 1 ? 'Newest: ' : ''}${status}`,
    closedClaims: (count: number) => `${count} closed`,
    unsentClaims: (count: number) => `${count} not sent yet`,
    manualCount: (count: number) => (count > 0 ? plural(count, 'manual') : 'No manual on file'),
    documentCount: (count: number) => (count > 0 ? plural(count, 'document') : 'Add registration or insurance'),
  },
};
