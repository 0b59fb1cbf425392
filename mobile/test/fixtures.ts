import type { Asset, AssetDocument, Coverage, Deployment, Reading, User } from '@warranty-garage/domain';

/** Every test starts at this local time. */
export const NOW = new Date(2026, 5, 15, 12);
export const TODAY = '2026-06-15';

export const aUser = (changes: Partial<User> = {}): User => ({
  id: 'u1',
  authSubject: 'u1',
  name: 'Dana Reyes',
  email: 'dana@example.com',
  distanceUnit: 'mi',
  pressureUnit: 'psi',
  createdAt: NOW.toISOString(),
  ...changes,
});

export const aDeployment = (changes: Partial<Deployment> = {}): Deployment => ({
  administratorName: 'Example Protection',
  administratorPhone: '800-555-0100',
  sandbox: false,
  canConnectVehicles: true,
  ...changes,
});

export const anAsset = (changes: Partial<Asset> = {}): Asset => ({
  id: 'a1',
  userId: 'u1',
  type: 'vehicle',
  vin: '1HGCM82633A004352',
  hullNumber: null,
  nickname: 'Daily',
  year: 2024,
  make: 'Honda',
  model: 'Accord',
  purchaseDate: null,
  inServiceDate: '2024-03-01',
  boughtNew: null,
  fuel: null,
  color: null,
  connectionId: null,
  createdAt: NOW.toISOString(),
  updatedAt: NOW.toISOString(),
  reading: null,
  coverages: [],
  ...changes,
});

export const aReading = (changes: Partial<Reading> = {}): Reading => ({
  assetId: 'a1',
  status: 'active',
  odometerKm: 48_210,
  fuelPct: 32,
  batteryPct: null,
  charging: null,
  tires: { fl: 230, fr: 230, rl: 230, rr: 228 },
  recordedAt: NOW.toISOString(),
  ...changes,
});

export const aCoverage = (changes: Partial<Coverage> = {}): Coverage => ({
  id: 'w1',
  assetId: 'a1',
  kind: 'basic',
  label: null,
  months: 36,
  distanceKm: 58_000,
  source: 'manual',
  ...changes,
});

export const aDocument = (changes: Partial<AssetDocument> = {}): AssetDocument => ({
  id: 'd1',
  assetId: 'a1',
  title: 'TÜV Prüfung',
  category: 'registration',
  mimeType: 'application/pdf',
  sizeBytes: 1024,
  storageId: 's1',
  url: null,
  uploadedAt: NOW.toISOString(),
  ...changes,
});

export const aFileLink = (url = 'https://example.com/read') => ({ url, expiresAt: NOW.toISOString() });
