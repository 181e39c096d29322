import { codeSchema, emailSchema } from '@eightcount/contracts/auth';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@eightcount/contracts/errors';
import { idSchema } from '@eightcount/contracts/primitives';
import formBody from '@fastify/formbody';
import type { FastifyPluginAsync, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createErrorHandler } from '../../http/errorHandler.ts';
import { getCredentialRouteLimits } from '../../http/rateLimits.ts';
import { sendPage, type PageContent } from '../catalog/pages/layout.ts';
import { getUser } from '../users/queries.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getDeletionPreview } from './getDeletionPreview.ts';
import {
  CONFIRMATION_PATH,
  DELETION_PATH,
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderRefusedPage,
} from './pages.ts';
import { sendDeletionCode } from './sendDeletionCode.ts';
import { verifyDeletionCode } from './verifyDeletionCode.ts';

const EMPTY_FORM = { email: '', challengeId: '', code: '' };

/** Accepts any body, so that a refused form can be shown again with what was typed. */
const formSchema = z
  .object({ email: z.string().catch(''), challengeId: idSchema.catch(''), code: z.string().catch('') })
  .catch(EMPTY_FORM);

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  payment_failed: 'A hold could not be released, so your account wasn’t deleted. Try again with a new code.',
};

/** Throws `validation_failed` with the schema's message, which is in the user's words. */
function parseField(schema: z.ZodString, value: string): string {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError('validation_failed', result.error.issues.map((issue) => issue.message).join('. '));
}

function getErrorMessage({ code, message }: ApiError): string {
  if (code === 'validation_failed') return message;
  return MESSAGE_BY_ERROR_CODE[code] ?? 'Something went wrong on our side. Try again in a moment.';
}

function getFormRouteOptions(
  { settings, errorReporter }: Dependencies,
  renderForm: (form: typeof EMPTY_FORM, errorMessage: string) => PageContent,
): RouteShorthandOptions {
  return {
    ...getCredentialRouteLimits(settings.limits),
    schema: { hide: true },
    errorHandler: createErrorHandler(errorReporter, (reply, error) => {
      const page = renderForm(formSchema.parse(reply.request.body), getErrorMessage(error));
      return sendPage(reply.status(STATUS_BY_ERROR_CODE[error.code]), page);
    }),
  };
}

/** The public deletion page. As a plugin, it keeps the parser of form bodies away from the JSON routes. */
export const deletionPageRoutes: FastifyPluginAsync<{ dependencies: Dependencies }> = async (
  app,
  { dependencies },
) => {
  await app.register(formBody);

  app.get(DELETION_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendPage(reply, renderEmailPage(EMPTY_FORM)),
  );

  app.post(DELETION_PATH, getFormRouteOptions(dependencies, renderEmailPage), async ({ body }, reply) => {
    const email = parseField(emailSchema, formSchema.parse(body).email);
    const { challengeId } = await sendDeletionCode(dependencies, email);
    return sendPage(reply, renderCodePage({ email, challengeId }));
  });

  app.post(CONFIRMATION_PATH, getFormRouteOptions(dependencies, renderCodePage), async ({ body }, reply) => {
    const { challengeId, code } = formSchema.parse(body);
    const actorId = await verifyDeletionCode(dependencies, {
      challengeId,
      code: parseField(codeSchema, code),
    });
    const { confirmedBookings, unpaidBalance } = await getDeletionPreview(dependencies, { actorId });
    if (confirmedBookings.length > 0) {
      const { timeZone } = await getUser(dependencies.database, actorId);
      return sendPage(reply.status(409), renderRefusedPage(confirmedBookings, timeZone));
    }

    await deleteAccount(dependencies, { actorId });
    return sendPage(reply, renderDeletedPage(unpaidBalance));
  });

  app.get(CONFIRMATION_PATH, { schema: { hide: true } }, (_request, reply) => reply.redirect(DELETION_PATH));
};
