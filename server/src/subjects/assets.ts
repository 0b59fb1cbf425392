import type { Subject } from '../core/subject';
import { assetRoutes } from '../routers/assets';

export const assets: Subject = { owner: [assetRoutes] };
