import type { Module } from '../core/module';
import { assetRoutes } from '../routers/assets';

export const assets: Module = { owner: [assetRoutes] };
