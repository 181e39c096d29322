import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';

const VIEWPORT_HEIGHT = 720;
const VIEW_HEIGHT = 120;

/** Removes two differences between Jest and a phone, for the calling test file. */
export function setUpThreadEnvironment() {
  beforeAll(() => {
    // A list that starts at its end needs a viewport that is taller than its header.
    nativeMethods.measure.mockImplementation(function measure(callback) {
      callback(0, 0, 390, 'scrollTo' in this ? VIEWPORT_HEIGHT : VIEW_HEIGHT, 0, 0);
    });
    // Node parses a response outside Jest's realm, and React Query's structural sharing skips such objects.
    jest.spyOn(Response.prototype, 'json').mockImplementation(async function parseJson() {
      return JSON.parse(await this.text());
    });
  });
  afterAll(() => Response.prototype.json.mockRestore());
}
