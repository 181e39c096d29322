import { waitFor } from '@testing-library/react-native';
import { openRoom } from '../../src/api/roomClient';
import { startCall } from '../../src/call/call';
import { createLocalMedia } from '../../src/call/localMedia';
import { createMetronome } from '../../src/call/metronome';
import { createAccountApi } from '../../src/data/api';
import { loadServices } from '../../src/data/services';
import { createDevice } from './device';

const activeParties = [];

afterEach(() => activeParties.splice(0).forEach((party) => party.leave()));

/** Puts `user` in the call from another device, which runs the app's call logic without its screens. */
export async function joinAsRemoteParty(server, user, booking) {
  const device = await createDevice(server, user);
  const { network, videoCall } = device;
  const api = createAccountApi(await loadServices(device), user.id);
  const role = user.id === booking.dancerId ? 'dancer' : 'instructor';
  const metronome = createMetronome(role, Date.now);
  const media = createLocalMedia({ videoCall, reportError: console.error });
  media.start();
  await waitFor(() => expect(videoCall.isDeviceSessionActive).toBe(true));

  const state = {};
  const leave = startCall({
    role,
    videoCall,
    media,
    metronome,
    openRoom: (listener) => openRoom({ network, api, bookingId: booking.id, clientId: 'remote' }, listener),
    onChange: (changes) => Object.assign(state, changes),
    onEnd: () => undefined,
    reportError: console.error,
  });
  const party = { device, media, metronome, state, leave };
  activeParties.push(party);
  return party;
}
