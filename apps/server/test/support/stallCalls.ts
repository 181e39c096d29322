import { expect, onTestFinished, vi } from 'vitest';

/** Makes the calls of `fake[method]` wait until `resumeCalls` is called, or the test ends. */
export function stallCalls(fake, method) {
  const callMethod = fake[method];
  const resumption = Promise.withResolvers();
  const spy = vi.spyOn(fake, method).mockImplementation(async (argument) => {
    await resumption.promise;
    return callMethod(argument);
  });
  onTestFinished(() => {
    spy.mockRestore();
    resumption.resolve();
  });
  return {
    resumeCalls: resumption.resolve,
    waitForCalls: (callCount = 1) =>
      expect.poll(() => spy.mock.calls.length).toBeGreaterThanOrEqual(callCount),
  };
}
