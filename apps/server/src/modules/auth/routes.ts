import { routes } from '@eightcount/contracts/routes';
import type { Dependencies } from '../../dependencies.ts';
import { getCredentialRouteLimits } from '../../http/rateLimits.ts';
import type { Router } from '../../http/router.ts';
import { changePassword } from './changePassword.ts';
import { refreshSession } from './refreshSession.ts';
import { requestCode } from './requestCode.ts';
import { resetPassword } from './resetPassword.ts';
import { signIn } from './signIn.ts';
import { signOut } from './signOut.ts';
import { signUp } from './signUp.ts';
import { verifyCode } from './verifyCode.ts';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  const limits = getCredentialRouteLimits(dependencies.settings.limits);
  router.add(routes.signUp, ({ body }) => signUp(dependencies, body), limits);
  router.add(routes.requestCode, ({ body }) => requestCode(dependencies, body), limits);
  router.add(routes.verifyCode, ({ body }) => verifyCode(dependencies, body), limits);
  router.add(routes.resetPassword, ({ body }) => resetPassword(dependencies, body), limits);
  router.add(routes.signIn, ({ body }) => signIn(dependencies, body), limits);
  router.add(routes.refreshSession, ({ body }) => refreshSession(dependencies, body));
  router.add(routes.signOut, ({ body }) => signOut(dependencies, body));
  router.add(
    routes.changePassword,
    ({ actorId, sessionId, body }) => changePassword(dependencies, { ...body, actorId, sessionId }),
    limits,
  );
}
