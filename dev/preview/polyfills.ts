// eslint-disable-next-line @typescript-eslint/no-require-imports -- an ES namespace is read-only
const reactNativeExports = require('react-native');

// react-native-dialog calls PlatformColor, which react-native-web lacks, for styles that it
// uses only on phones.
reactNativeExports.PlatformColor = (): string => 'transparent';
