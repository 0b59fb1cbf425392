import type { Module } from '../core/module';
import { adminKeyRoutes, auditRoutes } from '../routers/admin-keys';
import { claimsDeskRoutes } from '../routers/claims-desk';
import { contractListRoutes } from '../routers/contract-lists';
import { importRoutes } from '../routers/imports';

export const backOffice: Module = {
  admin: [adminKeyRoutes, auditRoutes, claimsDeskRoutes, contractListRoutes, importRoutes],
};
