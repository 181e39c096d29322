import type { RtpSender } from '../ports/WebRtc';

const MUSIC_BITRATE_BPS = 96_000;
const SPEECH_BITRATE_BPS = 32_000;

/** Mono with forward error correction. Discontinuous transmission would cut quiet music. */
const OPUS_PARAMETERS = { maxaveragebitrate: MUSIC_BITRATE_BPS, stereo: 0, useinbandfec: 1, usedtx: 0 };

/** Returns `sdp` with Opus set up for music. The parameters of the remote description configure the local encoder. */
export function setOpusParameters(sdp: string): string {
  const payloadType = /^a=rtpmap:(\d+) opus\//im.exec(sdp)?.[1];
  if (!payloadType) return sdp;

  const prefix = `a=fmtp:${payloadType} `;
  return sdp.replace(new RegExp(`^${prefix}(.*)`, 'm'), (_line, parameterList: string) => {
    const parameters = Object.fromEntries(parameterList.split(';').map((pair) => pair.split('=')));
    const pairs = Object.entries({ ...parameters, ...OPUS_PARAMETERS }).map((entry) => entry.join('='));
    return prefix + pairs.join(';');
  });
}

export function setAudioBitrate(sender: RtpSender, isMusicMode: boolean): Promise<void> {
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) {
    encoding.maxBitrate = isMusicMode ? MUSIC_BITRATE_BPS : SPEECH_BITRATE_BPS;
  }
  return sender.setParameters(parameters);
}

/** Makes a slow connection lower the resolution and keep the motion smooth. */
export function preferFrameRate(sender: RtpSender): Promise<void> {
  const parameters = sender.getParameters();
  parameters.degradationPreference = 'maintain-framerate';
  return sender.setParameters(parameters);
}
