import { setOpusParameters } from './encoding';

test('sets the music parameters of Opus only', () => {
  const sdp = 'a=rtpmap:111 opus/48000/2\r\na=fmtp:111 minptime=10;usedtx=1\r\na=fmtp:63 111/111\r\n';

  expect(setOpusParameters(sdp).split('\r\n')).toEqual([
    'a=rtpmap:111 opus/48000/2',
    'a=fmtp:111 minptime=10;usedtx=0;maxaveragebitrate=96000;stereo=0;useinbandfec=1',
    'a=fmtp:63 111/111',
    '',
  ]);
});

test('leaves a description without Opus unchanged', () => {
  expect(setOpusParameters('a=rtpmap:96 VP8/90000\r\n')).toBe('a=rtpmap:96 VP8/90000\r\n');
});
