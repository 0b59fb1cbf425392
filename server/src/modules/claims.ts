import type { Module } from '../core/module';
import { claimRoutes } from '../routers/claims';

export const claims: Module = { owner: [claimRoutes] };
