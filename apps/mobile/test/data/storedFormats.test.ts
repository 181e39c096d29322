// Installed apps hold this JSON. A change to a format needs a migration, not a change to these tests.
import { createFakeSecureStorage, createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createOutboxStore } from '../../src/data/outboxStore';
import { createPreferenceStore } from '../../src/data/preferenceStore';
import { loadSessionStore } from '../../src/data/sessionStore';

function createStorageWithItem(key, json) {
  const storage = createFakeStorage();
  storage.setItem(key, json);
  return storage;
}

test('loads every field of a version 1 session', async () => {
  const json = `{
    "version": 1,
    "state": {
      "session": {
        "accessToken": "access-1",
        "refreshToken": "refresh-1",
        "user": {
          "id": "hanna",
          "email": "hanna@example.test",
          "displayName": "Hanna Weber",
          "photoUrl": null,
          "roles": ["dancer", "instructor"],
          "timeZone": "Europe/Berlin",
          "createdAt": "2027-01-12T14:00:00.000Z"
        }
      },
      "selectedRole": "instructor",
      "unrevokedTokens": ["refresh-0"]
    }
  }`;

  const store = await loadSessionStore(createFakeSecureStorage(createStorageWithItem('session', json)));

  expect(store.getState()).toEqual(JSON.parse(json).state);
});

test('loads every field of version 1 preferences', () => {
  const json = '{ "version": 1, "state": { "appearance": "dark" } }';

  const store = createPreferenceStore(createStorageWithItem('preferences', json));

  expect(store.getState()).toEqual({ appearance: 'dark' });
});

test('loads every field of a version 1 outbox', () => {
  const json = `{
    "version": 1,
    "state": {
      "messages": [
        {
          "clientMessageId": "message-1",
          "text": "Does this time work? 💃",
          "attachment": { "type": "booking", "bookingId": "booking-1" },
          "destination": { "conversationId": "conversation-1", "dancerId": "hanna", "instructorId": "lucia" },
          "refusalCode": null
        },
        {
          "clientMessageId": "message-2",
          "text": "Hello",
          "destination": { "conversationId": null, "dancerId": "hanna", "instructorId": "mateo" },
          "refusalCode": "blocked"
        }
      ],
      "drafts": {
        "hanna:lucia": { "text": "One more thing", "attachment": { "type": "booking", "bookingId": "booking-2" } }
      }
    }
  }`;

  const store = createOutboxStore(createStorageWithItem('outbox:hanna', json), 'hanna');

  expect(store.getState()).toEqual(JSON.parse(json).state);
});
