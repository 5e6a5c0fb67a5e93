import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { BUILD_DIRECTORY, REPOSITORY_ROOT } from '../paths';
import { runExpo } from '../runExpo';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone');
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const RELEASE_SOURCE_PATTERN = /^\/(src\/(?!.*\.test\.)|assets\/|(index\.tsx|app\.json|global\.css)$)/;
// React Native ships its Linux bytecode compiler for x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles() {
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs], REPOSITORY_ROOT);
}

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** The project's files in the bundle, as absolute paths from the repository root. */
function listProjectSources(platform) {
  const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  return sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
}

describe('release bundles', () => {
  before(exportBundles);

  for (const platform of ['ios', 'android']) {
    it(`compiles to Hermes bytecode for ${platform}`, { skip: !hasHermesCompiler }, (context) => {
      const bytecode = readFileSync(getBundlePath(platform));

      assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
      context.diagnostic(`${platform} bytecode: ${(bytecode.length / 1e6).toFixed(2)} MB`);
    });

    it(`holds the app and no development or test code for ${platform}`, () => {
      const sources = listProjectSources(platform);

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) => !RELEASE_SOURCE_PATTERN.test(source)),
        [],
      );
    });
  }
});
