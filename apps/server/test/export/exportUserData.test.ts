import { describe, expect, test } from 'vitest';
import { createLessonHistory } from '../support/accountFactories.ts';
import { signOut } from '../support/authRequests.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { createPhoto } from '../support/photoFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, signUpUser } from '../support/userFactories.ts';

const server = await startTestServer();

async function createExportUrl(user) {
  return (await getSuccessBody(user.post('/v1/me/export'))).url;
}

async function downloadExport(user) {
  return getSuccessBody(server.anonymous.get(await createExportUrl(user)));
}

describe('the link', () => {
  test('downloads a file that is not cached', async () => {
    const url = await createExportUrl(await createDancer(server));

    const response = await server.anonymous.get(url);

    expect(response.headers).toMatchObject({
      'content-disposition': 'attachment; filename="eightcount-data.json"',
      'cache-control': 'no-store',
    });
  });

  test('works once', async () => {
    const url = await createExportUrl(await createDancer(server));
    await server.anonymous.get(url);

    const response = await server.anonymous.get(url);

    expect(response).toMatchObject({ status: 404, body: expect.stringContaining('This link has expired') });
  });

  test('is not used up by a HEAD request', async () => {
    const url = await createExportUrl(await createDancer(server));
    await server.app.inject({ method: 'HEAD', url });

    const response = await server.anonymous.get(url);

    expect(response.status).toBe(200);
  });

  test.each([
    [299_999, 200],
    [300_000, 404],
  ])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    const url = await createExportUrl(await createDancer(server));
    server.clock.advance(elapsedMs);

    const response = await server.anonymous.get(url);

    expect(response.status).toBe(expectedStatus);
  });

  test('ends with its session', async () => {
    const dancer = await createDancer(server);
    const url = await createExportUrl(dancer);
    await signOut(server, dancer.session);

    const response = await server.anonymous.get(url);

    expect(response.status).toBe(404);
  });
});

describe('the file', () => {
  test('holds a dancer’s data', async () => {
    const { dancer, danceClass } = await createLessonHistory(server);
    await dancer.put(`/v1/me/saved-classes/${danceClass.id}`);

    expect(await downloadExport(dancer)).toMatchObject({
      account: { email: dancer.email, displayName: 'Hanna Weber' },
      bookings: [
        { classTitle: 'Salsa On2 from step one', priceMinor: 4800, dancerNote: 'Note by the dancer' },
      ],
      reviews: [{ stars: 4, text: 'Review by the dancer' }],
      messages: [{ text: 'Message by the dancer' }],
      savedClasses: [{ title: 'Salsa On2 from step one' }],
    });
  });

  test('holds an instructor’s data', async () => {
    const { instructor } = await createLessonHistory(server);

    expect(await downloadExport(instructor)).toMatchObject({
      instructorProfile: { bio: 'Twelve years on stage.' },
      payoutAccount: { accountReference: 'US00 1234 5678' },
      classes: [
        {
          style: 'Salsa',
          availability: expect.arrayContaining([{ weekday: 1, startLocal: '00:00', endLocal: '24:00' }]),
        },
      ],
      reviewReplies: [{ reply: 'Reply by the instructor' }],
    });
  });

  test('holds the photos themselves', async () => {
    const dancer = await createDancer(server);
    const photo = await createPhoto(server, dancer);
    const { rawPayload } = await server.app.inject(photo.url);

    const { photos } = await downloadExport(dancer);

    expect(photos).toEqual([
      { id: photo.id, dataUrl: `data:image/webp;base64,${rawPayload.toString('base64')}` },
    ]);
  });

  test('holds no address of the other party', async () => {
    const { dancer, instructor } = await createLessonHistory(server);

    expect(JSON.stringify(await downloadExport(dancer))).not.toContain(instructor.email);
  });

  test('holds no password hash', async () => {
    const user = await signUpUser(server);

    expect(JSON.stringify(await downloadExport(user))).not.toContain('argon2');
  });
});
