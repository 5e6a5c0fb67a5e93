import { spawnSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI offline in `projectDirectory`. Its output is shown only if it fails. */
export function runExpo(args: string[], projectDirectory: string): void {
  const { status, stdout, stderr } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
  });
  if (status !== 0)
    throw new Error(`expo ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`);
}
