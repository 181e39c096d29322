import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

const USERNAME = 'mailer@example.test';
const PASSWORD = 'p@ss/word';

export const REJECTED_RECIPIENT = 'rejected@example.test';

/** Starts a loopback SMTP server for the calling test file. `url` holds its credentials. */
export async function startSmtpServer() {
  const mails = [];
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === USERNAME && password === PASSWORD;
      callback(isValid ? null : new Error('Invalid credentials'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error(`<${address}>: no such mailbox`) : null);
    },
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

  const credentials = `${encodeURIComponent(USERNAME)}:${encodeURIComponent(PASSWORD)}`;
  return {
    url: `smtp://${credentials}@127.0.0.1:${smtpServer.server.address().port}`,
    /** Returns the parsed e-mails to `address`, oldest first. */
    listMails: (address) => mails.filter((mail) => mail.to.text === address),
  };
}
