import { CODE_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { renderMail, type MailContent } from '../notifications/renderMail.ts';

const IGNORE_HINT = 'If you didn’t ask for it, ignore this e-mail.';

function createCodeMail(heading: string, instruction: string, code: string): MailContent {
  return renderMail({
    subject: `${code} is your Eightcount code`,
    heading,
    blocks: [
      { type: 'paragraph', text: instruction },
      { type: 'code', text: code },
    ],
    footer: `The code works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. ${IGNORE_HINT}`,
  });
}

function createNoAccountMail(subject: string, text: string): MailContent {
  return renderMail({
    subject,
    heading: 'This address has no account',
    blocks: [{ type: 'paragraph', text }],
    footer: `Someone asked Eightcount to send a code to this address. ${IGNORE_HINT}`,
  });
}

export function createSignUpMail(code: string): MailContent {
  return createCodeMail('Welcome to Eightcount', 'Enter this code in the app to finish signing up:', code);
}

export function createExistingAccountMail(code: string): MailContent {
  return createCodeMail(
    'Welcome back',
    'An Eightcount account already exists for this address, and its password hasn’t changed. This code signs you in:',
    code,
  );
}

export function createSignInMail(code: string): MailContent {
  return createCodeMail(
    'Here’s your code',
    'Enter it in Eightcount to sign in or reset your password:',
    code,
  );
}

export function createUnknownAddressMail(): MailContent {
  return createNoAccountMail(
    'Signing in to Eightcount',
    'You may have signed up with another address. To join with this one, open the app and choose “Create free account”.',
  );
}

export function createDeletionMail(code: string): MailContent {
  return createCodeMail(
    'Delete your account?',
    'Entering this code on the deletion page deletes your Eightcount account for good:',
    code,
  );
}

export function createUnknownAddressDeletionMail(): MailContent {
  return createNoAccountMail(
    'Deleting an Eightcount account',
    'There is nothing to delete. If you signed up with another address, enter that one on the deletion page.',
  );
}
