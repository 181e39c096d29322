const ELLIPSIS = '…';
const graphemeSegmenter = new Intl.Segmenter();

/** Returns the UTF-8 size of `text` inside a JSON string, where an escaped character takes up to 6 bytes. */
function getJsonByteLength(text: string): number {
  return Buffer.byteLength(JSON.stringify(text)) - '""'.length;
}

/** Shortens `text`, between graphemes, until it takes at most `maxBytes` inside a JSON string. */
export function truncateText(text: string, maxBytes: number): string {
  if (getJsonByteLength(text) <= maxBytes) return text;

  let remainingBytes = maxBytes - getJsonByteLength(ELLIPSIS);
  let prefix = '';
  for (const { segment } of graphemeSegmenter.segment(text)) {
    remainingBytes -= getJsonByteLength(segment);
    if (remainingBytes < 0) break;
    prefix += segment;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
