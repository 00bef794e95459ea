import path from 'node:path';
import { findBundleErrors } from '../bundle/bundleChecks';
import { findHermesCompiler } from '../bundle/hermesCompiler';
import { buildBundle, compileBundle } from '../bundle/releaseBundle';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';

const PLATFORMS = ['ios', 'android'];

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

const host = `${process.platform}-${process.arch}`;
const compilerPath = findHermesCompiler(host);

for (const platform of PLATFORMS) {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.jsbundle`);
  console.log(`Building ${path.relative(PROJECT_DIRECTORY, bundlePath)}`);

  const bundleContents = buildBundle(platform, bundlePath);
  console.log(`  JavaScript: ${formatMegabytes(bundleContents.sizeBytes)}`);

  if (compilerPath === null) {
    console.warn(`  Hermes bytecode: not compiled, because hermesc has no binary for ${host}`);
  } else {
    console.log(`  Hermes bytecode: ${formatMegabytes(compileBundle(compilerPath, bundlePath))}`);
  }

  for (const errorMessage of findBundleErrors(bundleContents, PROJECT_DIRECTORY)) {
    console.error(`  Error: ${errorMessage}`);
    process.exitCode = 1;
  }
}
