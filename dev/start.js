import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PORT = '8081';
const apiPort = process.env.PORT || '3001';

const env = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...process.env,
  PORT: apiPort,
  EXPO_PUBLIC_API_PORT: apiPort,
};

console.log(`App:        http://localhost:${EXPO_PORT}`);

// Expo gets the terminal's input, which it needs to show its QR code and take key commands.
const children = [
  spawn(process.execPath, ['backend/index.js'], { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', EXPO_PORT], { env, stdio: 'inherit' }),
];

function stopChildren() {
  for (const child of children) child.kill();
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
stopChildren();
process.exitCode = exitCode ?? 0;
