import path from 'node:path';

const BINARY_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/**
 * Returns the path of the hermesc that React Native depends on, or null when it has no binary for
 * `host`, which is `${process.platform}-${process.arch}`.
 */
export function findHermesCompiler(host: string): string | null {
  const binaryPath = BINARY_PATH_BY_HOST[host];
  if (binaryPath === undefined) {
    return null;
  }
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [path.dirname(require.resolve('react-native/package.json'))],
  });
  return path.join(path.dirname(manifestPath), 'hermesc', binaryPath);
}
