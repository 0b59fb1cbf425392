import type { Module } from '../core/module';
import { assetRoutes } from '../routers/assets';
import { fileListRoutes } from '../routers/file-lists';

export const assets: Module = { owner: [assetRoutes, fileListRoutes] };
