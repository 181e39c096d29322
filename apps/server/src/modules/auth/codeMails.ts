import { CODE_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { MINUTE_MS } from '@eightcount/domain/durations';
import type { Mail } from '../../ports/MailSender.ts';

export type MailContent = Omit<Mail, 'to'>;

function createCodeMail(introduction: string, code: string): MailContent {
  const closing = `The code works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. If you didn’t ask for it, ignore this e-mail.`;
  return { subject: `${code} is your Eightcount code`, text: [introduction, code, closing].join('\n\n') };
}

export function createSignUpMail(code: string): MailContent {
  return createCodeMail('Welcome to Eightcount! Enter this code in the app to finish signing up:', code);
}

export function createExistingAccountMail(code: string): MailContent {
  return createCodeMail(
    'An Eightcount account already exists for this address, and its password hasn’t changed. This code signs you in:',
    code,
  );
}

export function createSignInMail(code: string): MailContent {
  return createCodeMail('Enter this code in Eightcount to sign in or reset your password:', code);
}

export function createUnknownAddressMail(): MailContent {
  return {
    subject: 'Signing in to Eightcount',
    text: 'Someone asked for an Eightcount code, but this address has no account. To join, open the app and choose “Create free account”.',
  };
}
