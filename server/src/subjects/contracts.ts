import type { Subject } from '../core/subject';
import { adminContractRoutes } from '../routers/admin-contracts';
import { adminProductRoutes } from '../routers/admin-products';
import { contractRoutes } from '../routers/contracts';

export const contracts: Subject = { owner: [contractRoutes], admin: [adminContractRoutes, adminProductRoutes] };
