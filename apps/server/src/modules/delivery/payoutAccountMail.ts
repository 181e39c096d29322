import type { Settings } from '../../dependencies.ts';
import type { MailTemplate } from '../notifications/mailTemplate.ts';

export function createPayoutAccountMail({ operator }: Settings): MailTemplate {
  return {
    subject: 'Your Eightcount payout account was replaced',
    heading: 'Your payout account was replaced',
    blocks: [
      {
        type: 'paragraph',
        text: 'Your earnings go to the new account from now on. If that was you, you’re all set.',
      },
      { type: 'paragraph', text: 'If it wasn’t, reset your password in the app and write to us right away.' },
      { type: 'button', label: 'Contact support', url: `mailto:${operator.supportEmail}` },
    ],
    footer: 'This e-mail protects your earnings, so it can’t be turned off.',
  };
}
