import { REPORT } from '../../server/test/claims';
import { PLAIN_CONTRACT } from '../../server/test/contracts';
import { type Garage, pdfForm } from '../../server/test/furnished';
import type { Call } from '../../server/test/owner-calls';

const MANUAL = {
  make: 'Toyota',
  model: 'Camry',
  yearFrom: 2015,
  yearTo: 2017,
  title: 'Manual',
  url: 'https://example.com/m',
};

function table(text: string) {
  const form = new FormData();
  form.set('file', new Blob([text]), 'table.csv');
  return form;
}

/** Good calls to the admin routes that need a real record or a body, for bad ones to be made from. */
export function adminCalls({ asset, contract, claim, claimPhotoId }: Garage): Record<string, Call> {
  const onContract = `/admin/contracts/${contract.contractNumber}`;
  const onClaim = `/admin/claims/${claim.claimNumber}`;
  return {
    'PUT /admin/contracts/:number': [onContract, PLAIN_CONTRACT],
    'GET /admin/contracts/:number': [onContract],
    'PUT /admin/contracts/:number/copy': [`${onContract}/copy`, pdfForm()],
    'GET /admin/contracts/:number/copy': [`${onContract}/copy`],
    'POST /admin/contracts/:number/cancel': [`${onContract}/cancel`],
    'POST /admin/contracts/:number/release': [`${onContract}/release`],
    'POST /admin/contracts/:number/confirm': [`${onContract}/confirm`],
    'POST /admin/contracts/:number/transfer': [`${onContract}/transfer`, { lastName: 'Okafor' }],
    'POST /admin/contracts/:number/claims': [`${onContract}/claims`, REPORT],
    'PUT /admin/products/:code': [
      '/admin/products/GOLD',
      { name: 'Gold', kind: 'service_contract', covered: ['Engine'] },
    ],
    'GET /admin/claims/:number': [onClaim],
    'POST /admin/claims/:number/events': [`${onClaim}/events`, { note: 'Parts are on order.' }],
    'GET /admin/claims/:number/files/:id': [`${onClaim}/files/${claimPhotoId}`],
    'POST /admin/manuals': ['/admin/manuals', MANUAL],
    'PUT /admin/maker-pages/:make': ['/admin/maker-pages/Toyota', { url: MANUAL.url }],
    'PUT /admin/factory-terms/:make': ['/admin/factory-terms/Saab', { terms: [] }],
    'POST /admin/imports/contracts': ['/admin/imports/contracts', table('contractNumber,lastName\nA-1,Lee\n')],
    'POST /admin/imports/claims': ['/admin/imports/claims', table(`claimNumber,note\n${claim.claimNumber},Seen\n`)],
    'PUT /admin/accounts/:account/quota': [`/admin/accounts/${asset.userId}/quota`, { quotaMb: 5000 }],
    'POST /admin/keys': ['/admin/keys', { name: 'desk' }],
  };
}
