import { findBundleErrors } from '../../../dev/bundle/bundleChecks';

const PROJECT_DIRECTORY = '/home/dev/sunweeks';
const RELEASE_PATHS = ['index.js', 'node_modules/@firebase/auth/dist/rn/index.js'];

function findErrors(relativePaths, sizeBytes = 1_000) {
  const sourcePaths = relativePaths.map(relativePath => `${PROJECT_DIRECTORY}/${relativePath}`);
  return findBundleErrors({ sizeBytes, sourcePaths }, PROJECT_DIRECTORY);
}

describe('findBundleErrors', () => {
  it('accepts a bundle of exactly 6 MB', () => {
    expect(findErrors(RELEASE_PATHS, 6_000_000)).toEqual([]);
  });

  it('rejects a bundle above 6 MB', () => {
    expect(findErrors(RELEASE_PATHS, 6_000_001)).toEqual([
      'size must be at most 6000000 bytes; received 6000001',
    ]);
  });

  it.each([
    'dev/emulators/emulatorSettings.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-native-web/dist/index.js',
  ])('rejects a bundle that includes %s', relativePath => {
    expect(findErrors([...RELEASE_PATHS, relativePath])).toEqual([
      `source map includes the development file ${relativePath}`,
    ]);
  });

  it.each(['node_modules/library/dev/index.js', 'node_modules/react-native-webview/index.js'])(
    'accepts a bundle that includes %s',
    relativePath => {
      expect(findErrors([...RELEASE_PATHS, relativePath])).toEqual([]);
    },
  );

  it('rejects a bundle with the browser build of Firebase Auth', () => {
    expect(findErrors(['index.js', 'node_modules/@firebase/auth/dist/esm/index.js'])).toEqual([
      'source map lacks the React Native build of Firebase Auth',
    ]);
  });

  it('rejects a source map whose paths have another root', () => {
    const sourcePaths = RELEASE_PATHS.map(relativePath => `/${relativePath}`);

    expect(findBundleErrors({ sizeBytes: 1_000, sourcePaths }, PROJECT_DIRECTORY)).toEqual([
      'source map lacks the entry file index.js',
    ]);
  });
});
