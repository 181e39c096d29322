import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { refreshSession } from './refreshSession.ts';
import { requestCode } from './requestCode.ts';
import { resetPassword } from './resetPassword.ts';
import { signIn } from './signIn.ts';
import { signOut } from './signOut.ts';
import { signUp } from './signUp.ts';
import { verifyCode } from './verifyCode.ts';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  router.add(routes.signUp, ({ body }) => signUp(dependencies, body));
  router.add(routes.requestCode, ({ body }) => requestCode(dependencies, body));
  router.add(routes.verifyCode, ({ body }) => verifyCode(dependencies, body));
  router.add(routes.resetPassword, ({ body }) => resetPassword(dependencies, body));
  router.add(routes.signIn, ({ body }) => signIn(dependencies, body));
  router.add(routes.refreshSession, ({ body }) => refreshSession(dependencies, body));
  router.add(routes.signOut, ({ body }) => signOut(dependencies, body));
}
