import type { FastifyReply, FastifyRequest } from 'fastify';

import { simulationOf, simulator } from '../sandbox/readings';
import type { Values } from '../sandbox/readings/car';
import { SCOPES } from '../src/providers/connected-car/smartcar/grants';
import { detachedCalls } from '../src/services/readings/provider';
import { findConnection } from '../src/services/readings/store';
import type { Client } from './client';
import { addAsset, testServer } from './harness';

type Answer = (request: FastifyRequest, reply: FastifyReply) => unknown;

/** The real server, whose adapter calls the simulator over HTTP under the real provider's rate limit. */
export async function serverWithCars({ env }: { env?: Record<string, string> } = {}) {
  /** Every call that reached the provider, with the status of its answer. */
  const calls: { call: string; status: number }[] = [];
  const answers = new Map<string, Answer>();
  const provider = simulator({
    requestsPerMinute: 2,
    instrument(api) {
      api.addHook('onRequest', async (request, reply) => {
        for (const [part, answer] of answers) if (request.url.includes(part)) await answer(request, reply);
      });
      api.addHook('onSend', async ({ method, routeOptions }, { statusCode }) => {
        calls.push({ call: `${method} ${routeOptions.url}`, status: statusCode });
      });
    },
  });
  const server = await testServer({ env, extraModules: [provider] });
  const simulation = simulationOf(server.ctx);

  async function visit(link: string, form?: Record<string, string | string[]>) {
    const { pathname, search } = new URL(link);
    const url = pathname + search;
    if (!form) return server.app.inject(url);
    const fields = Object.entries(form).flatMap(([name, values]) => [values].flat().map((value) => [name, value]));
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return server.app.inject({ method: 'POST', url, headers, payload: new URLSearchParams(fields).toString() });
  }

  /** Submits the consent page, and gives the callback's address. */
  async function consent(owner: Client, assetId: string, form = {}) {
    const { body } = await owner.post(`/assets/${assetId}/connect`);
    const answered = await visit(body.authorizationUrl, { car: 'hybrid', share: Object.values(SCOPES), ...form });
    return answered.headers.location as string;
  }

  const appQuery = async (callback: string) =>
    Object.fromEntries(new URL((await visit(callback)).headers.location as string).searchParams);

  const connect = async (owner: Client, assetId: string, form = {}) =>
    owner.post(`/assets/${assetId}/connect/finish`, await appQuery(await consent(owner, assetId, form)));

  async function carOf(assetId: string) {
    const connection = await findConnection(server.ctx.db, assetId);
    return (await simulation.fleet.find(connection!.providerVehicleId))!;
  }

  /** A new owner's asset, connected through the consent page and subscribed to webhooks. */
  async function connectedAsset(form = {}, fields = {}) {
    const owner = await server.newOwner();
    const { id } = await addAsset(owner, fields);
    await connect(owner, id, form);
    await server.background.runJobs();
    const car = await carOf(id);
    const reading = async () => (await owner.get(`/assets/${id}/reading`)).body;
    return {
      owner,
      id,
      car,
      reading,
      /** Waits out the gap between one car's direct reads, pulls to refresh, and waits for the provider however slow. */
      async pull() {
        server.advance(60_000);
        await owner.post(`/assets/${id}/reading/refresh`);
        await detachedCalls(server.ctx);
        return reading();
      },
      report(values: Values) {
        server.advance(1000);
        return simulation.report(car.id, () => values);
      },
    };
  }

  return { ...server, simulation, calls, answers, visit, consent, appQuery, connect, carOf, connectedAsset };
}
