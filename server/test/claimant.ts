import { linkedContract } from './contracts';
import { testServer } from './harness';
import { addAsset } from './owners';

/** A server with one owner, whose asset has an active contract. */
export async function claimant(contractFields: object = {}, assetFields: object = {}) {
  const server = await testServer();
  const owner = await server.newOwner();
  const asset = await addAsset(owner, assetFields);
  return { server, owner, asset, contract: await linkedContract(server, owner, asset, contractFields) };
}
