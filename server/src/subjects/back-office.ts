import type { Subject } from '../core/subject';
import { adminKeyRoutes } from '../routers/admin-keys';

export const backOffice: Subject = { admin: [adminKeyRoutes] };
