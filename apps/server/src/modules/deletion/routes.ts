// SCAFFOLD
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';

export function registerDeletionRoutes(_router: Router, _dependencies: Dependencies): void {}
