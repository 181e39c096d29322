import { dropMessagesBeforeGap, hasGap, mergeMessages } from './threadMessages';

function createThread(sequences) {
  return sequences.map((sequence) => ({ sequence }));
}

test('merges messages in the order of their sequences, once each', () => {
  expect(mergeMessages(createThread([2, 10]), createThread([10, 9, 1]))).toEqual(createThread([1, 2, 9, 10]));
});

test('keeps the object of an unchanged message', () => {
  const thread = createThread([2]);

  expect(mergeMessages(thread, createThread([2, 1]))[1]).toBe(thread[0]);
});

test('takes the new text of a changed message', () => {
  expect(mergeMessages([{ sequence: 1, text: 'Hello' }], [{ sequence: 1, text: '' }])[0].text).toBe('');
});

test.each([
  [[], false],
  [[4, 5, 6], false],
  [[4, 6], true],
])('%j has a gap: %s', (sequences, expectedHasGap) => {
  expect(hasGap(createThread(sequences))).toBe(expectedHasGap);
});

test.each([
  [[1, 2, 3], 3, [1, 2, 3]],
  [[1, 3, 5, 6], 6, [5, 6]],
  [[1, 2, 4], 2, [1, 2, 4]],
])('keeps of %j, around sequence %i, %j', (sequences, sequence, expectedSequences) => {
  expect(dropMessagesBeforeGap(createThread(sequences), sequence)).toEqual(createThread(expectedSequences));
});
