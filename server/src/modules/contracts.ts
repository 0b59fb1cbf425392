import type { Module } from '../core/module';
import { adminContractRoutes } from '../routers/admin-contracts';
import { adminProductRoutes } from '../routers/admin-products';
import { contractRoutes } from '../routers/contracts';
import { resolveOutdatedProducts } from '../services/products/coverage-tables';

export const contracts: Module = {
  owner: [contractRoutes],
  admin: [adminContractRoutes, adminProductRoutes],
  sweeps: [resolveOutdatedProducts],
};
