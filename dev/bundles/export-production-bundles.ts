import { globSync, readFileSync, statSync } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { invariant } from 'es-toolkit';

import { runExpoExport } from './run-expo-export';

/** Compiles the production entry to Hermes bytecode. Returns each bundle's size and source files. */
export async function exportProductionBundles() {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'ridevane-bundles-'));
  await runExpoExport([
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    directory.path,
  ]);
  return ['ios', 'android'].map((platform) => {
    const [bundlePath] = globSync(`${directory.path}/_expo/static/js/${platform}/*.hbc`);
    invariant(bundlePath, `The export has no bundle for platform ${platform}.`);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };
    return { platform, byteCount: statSync(bundlePath).size, sources };
  });
}
