import { REPORT } from './claims';
import { documentForm } from './documents';
import type { Garage } from './furnished';
import { CAMRY } from './owners';

export type Call = [path: string, body?: object];

/**
 * Good calls to a route, each naming a record of `theirs`, and of `mine` where it takes a second record.
 * The owner of `mine` must get a 404 for each, unless the two garages are the same.
 */
type Calls = (theirs: Garage, mine: Garage) => Call[];

const onAsset =
  (rest = '', body?: () => object): Calls =>
  ({ asset }) => [[`/assets/${asset.id}${rest}`, body?.()]];

const onCoverage =
  (body?: object): Calls =>
  (theirs, mine) =>
    [theirs, mine].map(({ asset }) => [`/assets/${asset.id}/warranty/${theirs.coverage.id}`, body]);

const onDocument =
  (rest = '', body?: object): Calls =>
  ({ document }) => [[`/documents/${document.id}${rest}`, body]];

const onContract =
  (rest = ''): Calls =>
  ({ contract }) => [[`/contracts/${contract.id}${rest}`]];

/** The owners' routes that take the id of an owner's record. */
export const RECORD_CALLS: Record<string, Calls> = {
  'GET /assets/:id': onAsset(),
  'PATCH /assets/:id': onAsset('', () => ({ nickname: 'Mine' })),
  'PUT /assets/:id': onAsset('', () => ({ ...CAMRY, inServiceDate: '2016-06-01' })),
  'DELETE /assets/:id': onAsset(),
  'GET /assets/:id/reading': onAsset('/reading'),
  'POST /assets/:id/reading/refresh': onAsset('/reading/refresh'),
  'POST /assets/:id/odometer': onAsset('/odometer', () => ({ odometerKm: 50_000 })),
  'GET /assets/:id/odometer-history': onAsset('/odometer-history'),
  'GET /assets/:id/odometer-entries': onAsset('/odometer-entries'),
  'DELETE /assets/:id/odometer-entries/:entryId': ({ asset }) => [
    [`/assets/${asset.id}/odometer-entries/typed-${asset.createdAt.slice(0, 10)}-48210000`],
  ],
  'POST /assets/:id/connect': onAsset('/connect', () => ({})),
  'POST /assets/:id/connect/finish': onAsset('/connect/finish', () => ({ code: 'code' })),
  'DELETE /assets/:id/connect': onAsset('/connect'),
  'GET /assets/:id/warranty': onAsset('/warranty'),
  'POST /assets/:id/warranty': onAsset('/warranty', () => ({
    kind: 'other',
    label: 'Roof',
    months: 12,
    distanceKm: 900,
  })),
  'PATCH /assets/:id/warranty/:coverageId': onCoverage({ months: 48 }),
  'PUT /assets/:id/warranty/:coverageId': onCoverage({ kind: 'other', label: 'Paint', months: 48 }),
  'DELETE /assets/:id/warranty/:coverageId': onCoverage(),
  'GET /assets/:id/typical-terms': onAsset('/typical-terms'),
  'PUT /assets/:id/typical-terms': onAsset('/typical-terms', () => ({ trim: null })),
  'GET /assets/:id/documents': onAsset('/documents'),
  'POST /assets/:id/documents': onAsset('/documents', documentForm),
  'GET /assets/:id/contracts': onAsset('/contracts'),
  'GET /assets/:id/claims': onAsset('/claims'),
  'GET /assets/:id/manuals': onAsset('/manuals'),
  'GET /assets/:id/manuals/suggestions': onAsset('/manuals/suggestions'),
  'PUT /assets/:id/manuals/:manualId': onAsset('/manuals/any'),
  'DELETE /assets/:id/manuals/:manualId': onAsset('/manuals/any'),
  'GET /documents/:id/file': ({ document, claimPhotoId }) =>
    [document.id, claimPhotoId].map((id) => [`/documents/${id}/file`]),
  'GET /documents/:id/text': onDocument('/text'),
  'GET /documents/:id/pages': onDocument('/pages'),
  'GET /documents/:id/pages/:page': onDocument('/pages/1'),
  'GET /contracts/:id/pages': onContract('/pages'),
  'GET /contracts/:id/pages/:page': onContract('/pages/1'),
  'PATCH /documents/:id': onDocument('', { title: 'Mine', category: 'other' }),
  'DELETE /documents/:id': onDocument(),
  'POST /contracts/link': (theirs, { contract }) => [
    ['/contracts/link', { assetId: theirs.asset.id, contractNumber: contract.contractNumber, lastName: 'Muñoz' }],
  ],
  'GET /contracts/:id': onContract(),
  'GET /contracts/:id/copy': onContract('/copy'),
  'GET /contracts/:id/text': onContract('/text'),
  'DELETE /contracts/:id/link': onContract('/link'),
  'DELETE /contracts/:id/notice': ({ released }) => [[`/contracts/${released.id}/notice`]],
  'POST /contracts/:id/claims': ({ contract }) => [
    [`/contracts/${contract.id}/claims`, { ...REPORT, lossDate: contract.startDate, photoIds: [] }],
  ],
  'GET /claims/:id': ({ claim }) => [[`/claims/${claim.id}`]],
  'PUT /claims/:id/read': ({ claim }) => [[`/claims/${claim.id}/read`, { eventsRead: 1 }]],
  'POST /claims/:id/messages': (theirs, mine) => [
    [`/claims/${theirs.claim.id}/messages`, { text: 'Here it is.', photoIds: [mine.waitingPhotoId] }],
    [`/claims/${mine.claim.id}/messages`, { documentIds: [theirs.document.id] }],
  ],
  'POST /claims/:id/photos': (theirs, mine) => [
    [`/claims/${theirs.claim.id}/photos`, { photoIds: [mine.waitingPhotoId] }],
    [`/claims/${mine.claim.id}/photos`, { documentIds: [theirs.document.id] }],
  ],
  'POST /file-links': ({ document, contract }) => [
    ['/file-links', { kind: 'document', id: document.id }],
    ['/file-links', { kind: 'contract', id: contract.id }],
  ],
};

/** The owners' routes that take no such id: they act on the caller's own account, or on what all owners share. */
export const ACCOUNT_CALLS: Record<string, Call> = {
  'GET /me': ['/me'],
  'PATCH /me': ['/me', { name: 'Renamed', distanceUnit: 'km' }],
  'GET /assets': ['/assets'],
  'POST /assets': ['/assets', CAMRY],
  'GET /file-lists': ['/file-lists'],
  'GET /contracts': ['/contracts'],
  'GET /contract-notices': ['/contract-notices'],
  'GET /products': ['/products'],
  'GET /claims': ['/claims'],
  'GET /vin/:vin/decode': [`/vin/${CAMRY.vin}/decode`],
  'GET /manuals/:id/file': ['/manuals/any/file'],
  'GET /manuals/:id/text': ['/manuals/any/text'],
  'GET /manuals/:id/pages': ['/manuals/any/pages'],
  'GET /manuals/:id/pages/:page': ['/manuals/any/pages/1'],
  'GET /manual-places': ['/manual-places'],
  'PATCH /manual-places': ['/manual-places', { places: [] }],
  'DELETE /auth/session': ['/auth/session'],
  'DELETE /me': ['/me'],
};

export const methodOf = (route: string) => route.split(' ')[0] as 'GET';
