import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildPreview } from './harness/preview';
import { selectStates } from './states';

const USAGE = `npm run test:e2e -- [FILTER...] [--skip-build]

  FILTER        Run the test files and the screen states whose name contains it
  --skip-build  Reuse the last web build`;

function selectTestFiles(filters: string[]): string[] {
  const stateFilters = selectStates(filters).length > 0 ? ['screenStates'] : [];
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .filter(
      (fileName) => !filters.length || [...filters, ...stateFilters].some((text) => fileName.includes(text)),
    )
    .map((fileName) => path.join(__dirname, fileName));
}

function runTests(): void {
  const { values: options, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { 'skip-build': { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (options.help) return console.log(USAGE);
  const testFiles = selectTestFiles(filters);
  if (testFiles.length === 0) throw new Error(`No test file or screen state matches: ${filters.join(', ')}`);

  if (!options['skip-build']) buildPreview();
  const { status } = spawnSync(
    process.execPath,
    ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...testFiles],
    { stdio: 'inherit', env: { ...process.env, STATE_FILTERS: JSON.stringify(filters) } },
  );
  process.exitCode = status ?? 1;
}

runTests();
