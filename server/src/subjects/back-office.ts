import type { Subject } from '../core/subject';
import { adminKeyRoutes, auditRoutes } from '../routers/admin-keys';
import { claimsDeskRoutes } from '../routers/claims-desk';

export const backOffice: Subject = { admin: [adminKeyRoutes, auditRoutes, claimsDeskRoutes] };
