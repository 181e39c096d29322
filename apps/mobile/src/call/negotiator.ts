import type { IceCandidate, Signal } from '@eightcount/contracts/signaling';
import type { PeerConnection, SessionDescription } from '../ports/WebRtc';
import { setOpusParameters } from './encoding';

/** Exchanges descriptions and candidates for one connection. The caller awaits each call before the next. */
export interface Negotiator {
  /** Every offer after the first restarts ICE. */
  sendOffer: () => Promise<void>;
  receiveSignal: (signal: Signal) => Promise<void>;
}

export function createNegotiator(
  connection: PeerConnection,
  sendSignal: (signal: Signal) => void,
): Negotiator {
  const pendingCandidates: IceCandidate[] = [];
  let hasRemoteDescription = false;
  let lastOfferId = 0;

  connection.onicecandidate = ({ candidate }) => {
    if (candidate) sendSignal({ type: 'candidate', candidate });
  };

  async function sendDescription({ type, sdp }: SessionDescription, offerId: number): Promise<void> {
    // Send first: setting the description starts to produce the candidates that must follow it.
    sendSignal({ type, sdp, offerId });
    await connection.setLocalDescription({ type, sdp });
  }

  async function addPendingCandidates(): Promise<void> {
    for (const candidate of pendingCandidates.splice(0)) {
      // The connection rejects a candidate from before an ICE restart, and does not need it.
      await connection.addIceCandidate(candidate).catch(() => undefined);
    }
  }

  return {
    async sendOffer() {
      lastOfferId += 1;
      await sendDescription(await connection.createOffer({ iceRestart: lastOfferId > 1 }), lastOfferId);
    },
    async receiveSignal(signal) {
      if (signal.type === 'candidate') {
        pendingCandidates.push(signal.candidate);
        if (hasRemoteDescription) await addPendingCandidates();
        return;
      }
      if (signal.type === 'answer' && signal.offerId !== lastOfferId) return;

      await connection.setRemoteDescription({ type: signal.type, sdp: setOpusParameters(signal.sdp) });
      hasRemoteDescription = true;
      await addPendingCandidates();
      if (signal.type === 'offer') await sendDescription(await connection.createAnswer(), signal.offerId);
    },
  };
}
