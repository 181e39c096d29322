import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './httpClient.ts';
import { createCompletedBooking } from './lifecycleFactories.ts';

/** Creates a completed lesson whose two parties have each written a note, a review or its reply, and a message. */
export async function createLessonHistory(server) {
  const fixture = await createCompletedBooking(server, { dancerNote: 'Note by the dancer' });
  const { dancer, instructor, booking } = fixture;
  const bookingPath = `/v1/bookings/${booking.id}`;
  await getSuccessBody(instructor.put(`${bookingPath}/instructor-note`, { text: 'Note by the instructor' }));
  const review = await getSuccessBody(
    dancer.post(`${bookingPath}/review`, { stars: 4, text: 'Review by the dancer' }),
  );
  await getSuccessBody(
    instructor.post(`/v1/reviews/${review.id}/reply`, { text: 'Reply by the instructor' }),
  );

  const conversation = await getSuccessBody(
    dancer.post('/v1/conversations', { dancerId: dancer.id, instructorId: instructor.id }),
  );
  const sendMessage = (sender, text) =>
    getSuccessBody(
      sender.post(`/v1/conversations/${conversation.id}/messages`, { clientMessageId: randomUUID(), text }),
    );
  await sendMessage(dancer, 'Message by the dancer');
  const message = await sendMessage(instructor, 'Message by the instructor');
  return { ...fixture, review, conversation, message };
}
