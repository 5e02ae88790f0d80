import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { runCommand } from '../scripts/shared/runCommand';
import { startContentServer } from './offline/startContentServer';

const DEFAULT_PORT = 8081;

void runCommand(async () => {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const contentUrl = await startContentServer(port + 1);

  const expoPath = createRequire(__filename).resolve('expo/bin/cli');
  const expoArguments = [
    'start',
    'dev',
    '--web',
    '--dev-client',
    '--localhost',
    '--port',
    `${port}`,
  ];
  const expo = spawn(process.execPath, [expoPath, ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_CONTENT_URL: contentUrl,
      // Without a terminal there is nobody to open a browser or download the debugger for.
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
    },
  });
  console.log(`Seelotse preview: http://localhost:${port}`);

  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
});
