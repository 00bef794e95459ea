import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { type BundleContents, RELEASE_ENTRY_FILE } from './bundleChecks';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Writes the minified JavaScript to `bundlePath` and its source map to `bundlePath`.map. */
export function buildBundle(platform: string, bundlePath: string): BundleContents {
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${RELEASE_ENTRY_FILE}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${bundlePath}.assets`,
  ]);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

/** Writes the Hermes bytecode to `bundlePath`.hbc and returns its size in bytes. */
export function compileBundle(compilerPath: string, bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  // -w suppresses a warning for each global that React Native defines at run time.
  runCommand(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
