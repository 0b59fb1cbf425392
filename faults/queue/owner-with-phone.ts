import { vi } from 'vitest';

import { claimant } from '../../server/test/claimant';
import { REPORT } from '../../server/test/claims';
import { samplePhoto } from '../../server/test/documents';
import { type App, httpNetwork, type Network, testPhone } from './phone';

export async function ownerWithPhone() {
  const world = await claimant();
  const { server, owner, asset, contract } = world;
  const http = vi.fn(httpNetwork(await server.listen(), () => owner.token));
  const phone = testPhone(http);
  const place = { assetId: asset.id, contractId: contract.id };

  async function addClaim(app: App, report: object = {}, id?: string) {
    const files = await app.keepFiles([phone.pick(await samplePhoto())]);
    return app.add({ ...place, kind: 'claim', report: { ...REPORT, ...report }, files }, id);
  }
  /** Requests for the claim itself go to `instead`; uploads still arrive. */
  const divertClaims = (instead: Network) =>
    void (phone.network = (request) => (request.path.endsWith('/claims') ? instead(request) : http(request)));

  const claims = async (): Promise<any[]> => (await owner.get('/claims')).body;
  return { ...world, place, http, phone, app: phone.launch(), addClaim, divertClaims, claims };
}

export const offline: Network = () => Promise.reject(new Error('Network Error'));
