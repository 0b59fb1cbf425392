import type { Subject } from '../core/subject';
import { deploymentRoutes, healthRoutes } from '../routers/status';
import { webApp } from '../routers/web-app';
import { removeFiles } from '../services/stored-files';
import { removeStrayFiles } from '../services/stray-files';
import { forgetOldTries } from '../services/throttle';

export const platform: Subject = {
  open: [healthRoutes, deploymentRoutes],
  pages: [healthRoutes, webApp],
  jobs: [removeFiles],
  sweeps: [forgetOldTries, removeStrayFiles],
};
