import { existsSync } from 'node:fs';
import { findHermesCompiler } from '../../../dev/bundle/hermesCompiler';

describe('findHermesCompiler', () => {
  it.each(['darwin-arm64', 'darwin-x64', 'linux-x64', 'win32-x64'])(
    'returns an installed binary for %s',
    host => {
      expect(existsSync(findHermesCompiler(host))).toBe(true);
    },
  );

  it('returns null for a host without a binary', () => {
    expect(findHermesCompiler('linux-arm64')).toBeNull();
  });
});
