import type { Subject } from '../core/subject';
import { claimEventRoutes, claimRoutes } from '../routers/claims';

export const claims: Subject = { owner: [claimRoutes], admin: [claimEventRoutes] };
