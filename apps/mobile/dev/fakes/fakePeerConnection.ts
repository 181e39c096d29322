import type { IceCandidate } from '@eightcount/contracts/signaling';
import type {
  DataChannel,
  MediaTrack,
  PeerConfiguration,
  PeerConnection,
  RtpSender,
  SendParameters,
  StatsEntry,
} from '../../src/ports/WebRtc';

interface FakeSender extends RtpSender {
  track: MediaTrack | null;
}

/** Carries no media. Two of them in one process connect, data channel included, by exchanging descriptions. */
export interface FakePeerConnection extends PeerConnection {
  connectionState: PeerConnection['connectionState'];
  configuration: PeerConfiguration;
  channel: DataChannel & { readyState: string };
  senders: FakeSender[];
  addedCandidates: IceCandidate[];
  iceRestartCount: number;
  stats: StatsEntry[];
  setConnectionState: (state: PeerConnection['connectionState']) => void;
}

const connectionsBySdp = new Map<string, FakePeerConnection>();

function createFakeSender(track: MediaTrack): FakeSender {
  let parameters: SendParameters = { encodings: [{}] };
  const sender: FakeSender = {
    track,
    getParameters: () => ({
      ...parameters,
      encodings: parameters.encodings.map((encoding) => ({ ...encoding })),
    }),
    async setParameters(nextParameters) {
      parameters = nextParameters;
    },
    async replaceTrack(nextTrack) {
      sender.track = nextTrack;
    },
  };
  return sender;
}

function completeConnection(connection: FakePeerConnection): void {
  if (connection.connectionState === 'closed') return;
  connection.setConnectionState('connected');
  if (connection.channel.readyState === 'open') return;
  connection.channel.readyState = 'open';
  connection.channel.onopen?.();
}

export function createFakePeerConnection(configuration: PeerConfiguration): FakePeerConnection {
  const sdp = `fake-connection-${connectionsBySdp.size}`;
  const remoteTrack: MediaTrack = { enabled: true, applyConstraints: async () => undefined };
  let remoteConnection: FakePeerConnection | undefined;

  const connection: FakePeerConnection = {
    connectionState: 'new',
    configuration,
    channel: {
      readyState: 'connecting',
      onopen: null,
      onmessage: null,
      send: (data) => void Promise.resolve().then(() => remoteConnection?.channel.onmessage?.({ data })),
    },
    senders: [],
    addedCandidates: [],
    iceRestartCount: 0,
    stats: [],
    onconnectionstatechange: null,
    onicecandidate: null,
    ontrack: null,
    setConnectionState(state) {
      connection.connectionState = state;
      connection.onconnectionstatechange?.();
    },
    addTrack(track) {
      const sender = createFakeSender(track);
      connection.senders.push(sender);
      return sender;
    },
    createDataChannel: () => connection.channel,
    async createOffer({ iceRestart }) {
      if (iceRestart) connection.iceRestartCount += 1;
      return { type: 'offer', sdp };
    },
    createAnswer: async () => ({ type: 'answer', sdp }),
    setLocalDescription: async () => undefined,
    async setRemoteDescription(description) {
      if (!remoteConnection)
        connection.ontrack?.({ track: remoteTrack, streams: [{ getTracks: () => [remoteTrack] }] });
      remoteConnection = connectionsBySdp.get(description.sdp);
      if (description.type === 'answer' && remoteConnection) {
        completeConnection(connection);
        completeConnection(remoteConnection);
      }
    },
    async addIceCandidate(candidate) {
      if (!remoteConnection) throw new Error('addIceCandidate requires a remote description');
      connection.addedCandidates.push(candidate);
    },
    setConfiguration(nextConfiguration) {
      connection.configuration = nextConfiguration;
    },
    getStats: async () => new Map(connection.stats.map((entry, index) => [String(index), entry])),
    close() {
      connection.connectionState = 'closed';
      connection.channel.readyState = 'closed';
    },
  };
  connectionsBySdp.set(sdp, connection);
  return connection;
}
