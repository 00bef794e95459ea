import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import serverPackage from '../package.json';

/** Packages that Cloud Functions installs. esbuild inlines every other import. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'zipcodes'] as const;

/** Writes a deployable Cloud Functions package to `outputDirectory`. */
export async function buildFunctions(
  outputDirectory: string,
  entryPoint = path.join(__dirname, '../src/index.ts'),
): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
  });
  const manifest = {
    name: 'sunweeks-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map(name => [name, serverPackage.dependencies[name]]),
    ),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
