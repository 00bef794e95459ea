import path from 'node:path';

const MAX_BUNDLE_SIZE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^dev\/|(^|\/)node_modules\/react-native-web\//;
const FIREBASE_AUTH_BUILD_DIRECTORY = 'node_modules/@firebase/auth/dist/rn/';

export const RELEASE_ENTRY_FILE = 'index.js';

export interface BundleContents {
  /** The size of the minified JavaScript. */
  sizeBytes: number;
  /** The `sources` of the source map, which Metro writes as absolute paths. */
  sourcePaths: string[];
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleErrors(
  { sizeBytes, sourcePaths }: BundleContents,
  projectDirectory: string,
): string[] {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'),
  );
  const errorMessages = relativePaths
    .filter(relativePath => DEVELOPMENT_SOURCE_PATTERN.test(relativePath))
    .map(relativePath => `source map includes the development file ${relativePath}`);

  // If the source map had another root, the check for dev/ would pass without matching anything.
  if (!relativePaths.includes(RELEASE_ENTRY_FILE)) {
    errorMessages.push(`source map lacks the entry file ${RELEASE_ENTRY_FILE}`);
  }
  // Only this build exports getReactNativePersistence.
  if (!relativePaths.some(relativePath => relativePath.includes(FIREBASE_AUTH_BUILD_DIRECTORY))) {
    errorMessages.push('source map lacks the React Native build of Firebase Auth');
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    errorMessages.push(
      `size must be at most ${MAX_BUNDLE_SIZE_BYTES} bytes; received ${sizeBytes}`,
    );
  }
  return errorMessages;
}
