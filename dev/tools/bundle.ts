/** Verifies both phone builds as far as is possible without an SDK: autolinking, codegen, Metro and Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevModules } from './findDevModules';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/app');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

type Platform = 'android' | 'ios';

function runReactNativeScript(script: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [path.join(MODULES_DIRECTORY, 'react-native', script), ...scriptArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function checkAutolinking(platform: Platform): void {
  const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config'])) as {
    dependencies: Record<string, { name: string; platforms: Record<Platform, unknown> }>;
  };
  const unlinkedNames = Object.values(dependencies)
    .filter(({ platforms }) => !platforms[platform])
    .map(({ name }) => name);
  if (unlinkedNames.length > 0)
    throw new Error(`Native modules do not autolink on ${platform}: ${unlinkedNames.join(', ')}`);
}

function buildBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds: Hermes compiles the bundle, so it is not minified.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const devModules = findDevModules(sources, ROOT_DIRECTORY);
  if (devModules.length > 0)
    throw new Error(`The ${platform} release bundle contains dev modules: ${devModules.join(', ')}`);
  return bundlePath;
}

for (const platform of ['android', 'ios'] as const) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  checkAutolinking(platform);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    path.join(outputDirectory, 'codegen'),
  ]);
  execFileSync(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    buildBundle(platform, outputDirectory),
  ]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
