// SCAFFOLD
import type { PhotoLibrary } from '../../src/ports/PhotoLibrary';

export function createBrowserPhotoLibrary(): PhotoLibrary {
  return {};
}
