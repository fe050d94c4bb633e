import path from 'node:path';

const DEV_MODULE_PATTERN = /^(dev|tests|bench|node_modules\/@niyam\/dev|packages\/[^/]+\/src\/testing)\//;

/** The development and test modules among a source map's absolute `sources`, relative to `rootDirectory`. */
export function findDevModules(sources: readonly string[], rootDirectory: string): string[] {
  return sources
    .map((source) => path.relative(rootDirectory, source).replaceAll(path.sep, '/'))
    .filter((source) => DEV_MODULE_PATTERN.test(source));
}
