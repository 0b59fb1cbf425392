import type { Module } from '../core/module';
import { connectRoutes, providerRoutes } from '../routers/connect';
import { readingRoutes } from '../routers/readings';
import { subscribeCar, unlinkCar } from '../services/readings/connections';
import { readStaleCars, resetFutureWaits } from '../services/readings/direct-reads';
import { closeAbandonedAttempts } from '../services/readings/finish-connect';
import { deleteOldWebhookEvents } from '../services/readings/webhooks';

export const readings: Module = {
  owner: [readingRoutes, connectRoutes],
  open: [providerRoutes],
  jobs: [subscribeCar, unlinkCar],
  sweeps: [readStaleCars, resetFutureWaits, closeAbandonedAttempts, deleteOldWebhookEvents],
};
