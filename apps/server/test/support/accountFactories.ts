import { getSuccessBody } from './httpClient.ts';
import {
  createCompletedBooking,
  replyToReview,
  reviewBooking,
  saveInstructorNote,
} from './lifecycleFactories.ts';
import { createConversation, sendMessage } from './messagingFactories.ts';

/** Creates a completed lesson whose two parties have each written a note, a review or its reply, and a message. */
export async function createLessonHistory(server) {
  const fixture = await createCompletedBooking(server, { dancerNote: 'Note by the dancer' });
  const { dancer, instructor, booking, conversation } = await createConversation(server, fixture);

  await getSuccessBody(saveInstructorNote(instructor, booking, 'Note by the instructor'));
  const review = await getSuccessBody(
    reviewBooking(dancer, booking, { stars: 4, text: 'Review by the dancer' }),
  );
  await getSuccessBody(replyToReview(instructor, review, 'Reply by the instructor'));
  await getSuccessBody(sendMessage(dancer, conversation, { text: 'Message by the dancer' }));
  const message = await getSuccessBody(
    sendMessage(instructor, conversation, { text: 'Message by the instructor' }),
  );

  return { ...fixture, review, conversation, message };
}
