// Builds build/{ios,android}.{js,map,hbc}, and checks that the bundles hold no development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const APP_DIRECTORY = join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'build');
const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = join(
  APP_DIRECTORY,
  `../../node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);
const DEVELOPMENT_SOURCE_PATTERN = /apps\/\w+\/(dev|test)\/|node_modules\/react-native-web\//;

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, { cwd: APP_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform: string): void {
  const basePath = join(OUTPUT_DIRECTORY, platform);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  runCommand(HERMESC_PATH, [
    '-O',
    '-output-source-map',
    '-w',
    '-emit-binary',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);

  const sources = listSources(JSON.parse(readFileSync(`${basePath}.map`, 'utf8')) as SourceMap);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(`${basePath}.hbc`).size / 1e6).toFixed(2)} MB of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
