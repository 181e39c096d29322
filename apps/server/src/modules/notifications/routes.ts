// SCAFFOLD
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';

export function registerNotificationRoutes(_router: Router, _dependencies: Dependencies): void {}
