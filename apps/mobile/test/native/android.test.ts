import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ANDROID_DIRECTORY = join(__dirname, '../../android');

function readProjectFile(path) {
  return readFileSync(join(ANDROID_DIRECTORY, path), 'utf8');
}

const manifestXml = readProjectFile('app/src/main/AndroidManifest.xml');
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(manifestXml, true);

test.each([
  ['settings.gradle', 2],
  ['app/build.gradle', 8],
])('every path that %s names exists', (scriptPath, expectedPathCount) => {
  const paths = [...readProjectFile(scriptPath).matchAll(/\b(?:file|includeBuild)\("(.+?)"\)/g)].map(
    ([, path]) => path,
  );

  const existenceFlags = paths.map((path) => existsSync(join(ANDROID_DIRECTORY, dirname(scriptPath), path)));

  expect(existenceFlags).toEqual(Array(expectedPathCount).fill(true));
});

test.each([
  'mipmap-xxhdpi/ic_launcher.png',
  'mipmap-xxhdpi/ic_launcher_foreground.png',
  'mipmap-anydpi-v26/ic_launcher.xml',
  'drawable-xxhdpi/ic_notification.png',
  'drawable-xxhdpi/bootsplash_logo.png',
])('the resources include %s', (path) => {
  expect(readdirSync(join(ANDROID_DIRECTORY, 'app/src/main/res'), { recursive: true })).toContain(path);
});

test.each([
  'CAMERA',
  'RECORD_AUDIO',
  'MODIFY_AUDIO_SETTINGS',
  'WAKE_LOCK',
  'BLUETOOTH_CONNECT',
  'FOREGROUND_SERVICE_CAMERA',
  'FOREGROUND_SERVICE_MICROPHONE',
  'POST_NOTIFICATIONS',
])('the manifest requests %s', (permission) => {
  expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${permission}` });
});

test('the manifest removes the exact alarm permission of a library', () => {
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.SCHEDULE_EXACT_ALARM',
    node: 'remove',
  });
});

test('the foreground service has the type of a video call', () => {
  const service = manifest.application.service.find(
    ({ name }) => name === 'app.notifee.core.ForegroundService',
  );

  expect(service.foregroundServiceType).toBe('camera|microphone');
});

test.each([{ scheme: 'eightcount' }, { scheme: 'https', host: '${linkHost}' }, { pathPrefix: '/classes/' }])(
  'the activity opens links with %j',
  (data) => {
    expect(manifest.application.activity['intent-filter'].flatMap((filter) => filter.data)).toContainEqual(
      data,
    );
  },
);

test('a release build is not signed with the debug key', () => {
  expect(readProjectFile('app/build.gradle').match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});
