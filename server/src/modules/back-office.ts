import type { Module } from '../core/module';
import { adminKeyRoutes, auditRoutes } from '../routers/admin-keys';
import { claimsDeskRoutes } from '../routers/claims-desk';
import { importRoutes } from '../routers/imports';
import { suspendedLinkRoutes } from '../routers/suspended-links';

export const backOffice: Module = {
  admin: [adminKeyRoutes, auditRoutes, claimsDeskRoutes, importRoutes, suspendedLinkRoutes],
};
