import { NativeModules } from 'react-native';

NativeModules.ImagePicker = { launchImageLibrary: jest.fn() };
const { nativePhotoLibrary } = jest.requireActual('../../src/adapters/nativePhotoLibrary');

function setPickerResult(result) {
  NativeModules.ImagePicker.launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback(result),
  );
}

test('returns the content of the picked photo', async () => {
  setPickerResult({ assets: [{ uri: 'data:image/jpeg,pixels' }] });

  const photo = await nativePhotoLibrary.pickPhoto();

  expect(await photo.text()).toBe('pixels');
});

test('returns null when the user cancels', async () => {
  setPickerResult({ didCancel: true });

  expect(await nativePhotoLibrary.pickPhoto()).toBeNull();
});

test('rejects with the picker’s error code', async () => {
  setPickerResult({ errorCode: 'permission' });

  await expect(nativePhotoLibrary.pickPhoto()).rejects.toThrow('errorCode permission');
});
