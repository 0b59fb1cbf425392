import type { Module } from '../core/module';
import { deploymentRoutes, healthRoutes } from '../routers/status';
import { webApp } from '../routers/web-app';
import { removeFiles } from '../services/stored-files';
import { removeOrphanFiles } from '../services/orphan-files';
import { deleteExpiredThrottles } from '../services/throttle';

export const platform: Module = {
  open: [healthRoutes, deploymentRoutes],
  pages: [healthRoutes, webApp],
  jobs: [removeFiles],
  sweeps: [deleteExpiredThrottles, removeOrphanFiles],
};
