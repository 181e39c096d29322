import { pino } from 'pino';
import type { Mail } from '../src/ports/MailSender.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databases.ts';
import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL, DEMO_PASSWORD } from './demo/credentials.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { seedJoinableLesson } from './demo/seedJoinableLesson.ts';
import { createDevServer } from './devServer.ts';
import { readTurnSettings } from './readTurnSettings.ts';

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nE-mail to ${to}: ${subject}\n${text}\n`);
}

await runEntryPoint(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const host = process.env.HOST || '127.0.0.1';
  const port = Number(process.env.PORT || 3000);
  await createDatabaseIfMissing(databaseUrl);

  const server = await createDevServer(databaseUrl, {
    logger: pino({ level: 'warn' }),
    settings: { publicUrl: process.env.PUBLIC_URL || `http://${host}:${port}`, turn: readTurnSettings() },
    // E-mails that are sent during seeding are not printed.
    onMail: (mail) => server.app.server.listening && printMail(mail),
  });
  await seedDemoData(server);
  server.clock.resume();
  // The demo accounts may have been deleted or changed in the app. That does not stop the start-up.
  await seedJoinableLesson(server).catch((error: Error) =>
    console.warn(`No demo lesson to join: ${error.message}`),
  );
  server.clock.resume();
  const address = await server.app.listen({ host, port });
  server.scheduler.start();

  console.log(`Dev server:      ${address} (API description: ${address}/openapi.json)`);
  console.log(`Demo dancer:     ${DEMO_DANCER_EMAIL}`);
  console.log(`Demo instructor: ${DEMO_INSTRUCTOR_EMAIL}`);
  console.log(`Password:        ${DEMO_PASSWORD}`);
  console.log('E-mails, sign-up codes included, are printed here.');
});
