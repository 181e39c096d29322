// SCAFFOLD
import type { PhotoLibrary } from '../ports/PhotoLibrary';

export function createNativePhotoLibrary(): PhotoLibrary {
  return {};
}
