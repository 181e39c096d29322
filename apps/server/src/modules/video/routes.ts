// SCAFFOLD
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';

export function registerVideoRoutes(_router: Router, _dependencies: Dependencies): void {}
