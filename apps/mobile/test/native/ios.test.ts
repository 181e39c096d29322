import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

const IOS_DIRECTORY = join(__dirname, '../../ios');
const FONT_FILES = [
  'Figtree-Bold.ttf',
  'Figtree-Medium.ttf',
  'Figtree-Regular.ttf',
  'Figtree-SemiBold.ttf',
  'Fraunces-SemiBold.ttf',
];

const { objects } = xcode.project(join(IOS_DIRECTORY, 'Eightcount.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;

function readAppFile(path) {
  return readFileSync(join(IOS_DIRECTORY, 'Eightcount', path), 'utf8');
}

// The parser stores each object's comment beside it, and keeps the quotes of strings.
function listObjects(type) {
  return Object.values(objects[type]).filter((object) => object.isa);
}

function getPath(fileReference) {
  return fileReference.path.replaceAll('"', '');
}

test('every file that the Xcode project names exists', () => {
  const paths = [
    ...listObjects('PBXFileReference')
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(getPath),
    ...listObjects('XCBuildConfiguration').flatMap(({ buildSettings }) => [
      buildSettings.INFOPLIST_FILE,
      buildSettings.CODE_SIGN_ENTITLEMENTS,
    ]),
  ];

  const missingPaths = paths.filter((path) => path && !existsSync(join(IOS_DIRECTORY, path)));

  // `pod install` generates these two.
  expect(missingPaths.map((path) => basename(path))).toEqual([
    'Pods-Eightcount.debug.xcconfig',
    'Pods-Eightcount.release.xcconfig',
  ]);
});

test('every image that the asset catalog names exists', () => {
  const catalogFiles = readdirSync(join(IOS_DIRECTORY, 'Eightcount/Images.xcassets'), { recursive: true });

  const imagePaths = catalogFiles
    .filter((path) => path.endsWith('set/Contents.json'))
    .flatMap((path) =>
      JSON.parse(readAppFile(`Images.xcassets/${path}`)).images.map(({ filename }) =>
        join(path, '..', filename),
      ),
    );

  expect(catalogFiles.filter((path) => path.endsWith('.png')).sort()).toEqual(imagePaths.sort());
});

test.each([...FONT_FILES, 'PrivacyInfo.xcprivacy', 'BootSplash.storyboard'])(
  'the app’s resources include %s',
  (fileName) => {
    const [{ files }] = listObjects('PBXResourcesBuildPhase');

    const fileNames = files.map(({ value }) =>
      basename(getPath(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef])),
    );

    expect(fileNames).toContain(fileName);
  },
);

test.each([
  ['CFBundleDisplayName', 'Eightcount'],
  ['CFBundleURLTypes', [{ CFBundleURLName: 'com.eightcount.app', CFBundleURLSchemes: ['eightcount'] }]],
  ['NSAppTransportSecurity', { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true }],
  ['NSCameraUsageDescription', expect.stringContaining('camera')],
  ['NSMicrophoneUsageDescription', expect.stringContaining('microphone')],
  ['NSPhotoLibraryUsageDescription', expect.stringContaining('photo')],
  ['NSLocationWhenInUseUsageDescription', undefined],
  ['UIAppFonts', FONT_FILES],
  ['UIBackgroundModes', ['audio', 'remote-notification']],
  ['UILaunchStoryboardName', 'BootSplash'],
  ['UISupportedInterfaceOrientations', expect.arrayContaining(['UIInterfaceOrientationLandscapeLeft'])],
  ['UIViewControllerBasedStatusBarAppearance', true],
])('Info.plist has the expected %s', (key, expectedValue) => {
  expect(plist.parse(readAppFile('Info.plist'))[key]).toEqual(expectedValue);
});

test.each([
  ['aps-environment', 'development'],
  ['com.apple.developer.associated-domains', ['applinks:$(LINK_HOST)']],
])('the entitlements include %s', (key, expectedValue) => {
  expect(plist.parse(readAppFile('Eightcount.entitlements'))[key]).toEqual(expectedValue);
});

test('the privacy manifest declares no tracking', () => {
  expect(plist.parse(readAppFile('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
});
