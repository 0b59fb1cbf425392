import type { Subject } from '../core/subject';
import { factoryTermsRoutes } from '../routers/factory-terms';
import { warrantyRoutes } from '../routers/warranty';
import { refreshPrefilled } from '../services/warranty/operator-terms';

export const warranty: Subject = { owner: [warrantyRoutes], admin: [factoryTermsRoutes], jobs: [refreshPrefilled] };
