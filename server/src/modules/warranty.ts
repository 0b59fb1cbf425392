import type { Module } from '../core/module';
import { factoryTermsRoutes } from '../routers/factory-terms';
import { warrantyRoutes } from '../routers/warranty';
import { refreshPrefilled } from '../services/warranty/operator-terms';

export const warranty: Module = { owner: [warrantyRoutes], admin: [factoryTermsRoutes], jobs: [refreshPrefilled] };
