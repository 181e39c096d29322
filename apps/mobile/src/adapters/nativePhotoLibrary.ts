import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary } from '../ports/PhotoLibrary';

const MAX_SIDE_PX = 1600;

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PX,
      maxHeight: MAX_SIDE_PX,
      quality: 0.9,
      // Converts HEIC, which the server cannot read, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);

    const uri = assets?.[0]?.uri;
    return uri ? (await fetch(uri)).blob() : null;
  },
};
