import { Linking, Platform, Share } from 'react-native';
import { nativeLinks } from '../../src/adapters/nativeLinks';

test('shares the URL in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await nativeLinks.shareUrl('https://eightcount.example/classes/1', 'Salsa');

  expect(share.mock.lastCall[0][Platform.select({ ios: 'url', android: 'message' })]).toBe(
    'https://eightcount.example/classes/1',
  );
});

test('reports a link that is opened while the app runs', () => {
  const urls = [];
  nativeLinks.subscribe((url) => urls.push(url));
  const [, notifyListener] = Linking.addEventListener.mock.lastCall;

  notifyListener({ url: 'eightcount://bookings/1' });

  expect(urls).toEqual(['eightcount://bookings/1']);
});
