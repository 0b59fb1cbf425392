import type { Module } from '../core/module';
import { claimEventRoutes, claimRoutes } from '../routers/claims';

export const claims: Module = { owner: [claimRoutes], admin: [claimEventRoutes] };
