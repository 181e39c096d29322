// SCAFFOLD
import type { PhotoLibrary } from '../../src/ports/PhotoLibrary';

export function createFakePhotoLibrary(): PhotoLibrary {
  return {};
}
