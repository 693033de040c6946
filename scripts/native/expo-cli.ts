import { spawnSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runNodeScript(moduleName: string, args: string[], workingDirectory: string): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, [require.resolve(moduleName), ...args], {
    cwd: workingDirectory,
    env: OFFLINE_ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status !== 0)
    throw new Error(`"${moduleName} ${args.join(' ')}" exited with status ${status}:\n${stdout}${stderr}`);
  return stdout;
}

export function runExpo(args: string[], projectRoot: string): string {
  return runNodeScript('expo/bin/cli', args, projectRoot);
}

export function runAutolinking(args: string[], projectRoot: string): string {
  return runNodeScript('expo/bin/autolinking', args, projectRoot);
}
