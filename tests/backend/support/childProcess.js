import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { TEST_JWT_SECRET, TEST_MAIL_FROM } from '../../support/testServer.js';

const WAIT_TIMEOUT_MS = 60_000;

export async function waitUntil(isConditionMet) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (!(await isConditionMet())) await setImmediate(undefined, { signal });
}

/** Runs `scriptPath`, relative to the repository, with `env` as its whole environment. */
export function spawnScript(testContext, scriptPath, env, scriptArguments = []) {
  const absolutePath = fileURLToPath(new URL(`../../../${scriptPath}`, import.meta.url));
  const child = spawn(process.execPath, [absolutePath, ...scriptArguments], { env });
  testContext.after(() => child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  async function waitForOutput(pattern) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    while (!pattern.test(output.stdout)) {
      const event = await Promise.race([once(child.stdout, 'data', { signal }), exit]);
      if ('exitCode' in event) throw new Error(`${scriptPath} exited early: ${event.stderr}`);
    }
    return pattern.exec(output.stdout);
  }

  return { exit, waitForOutput, sendSignal: (signal) => child.kill(signal) };
}

export function buildSettings({ database, mailServer }) {
  return {
    DATABASE_URL: database.databaseUrl,
    JWT_SECRET: TEST_JWT_SECRET,
    SMTP_URL: mailServer.smtpUrl,
    MAIL_FROM: `Apronlog <${TEST_MAIL_FROM}>`,
    PUBLIC_URL: 'https://apronlog.test/api/',
    PORT: '0',
  };
}

/** Starts the production entry on a free port. */
export async function startApiProcess(testContext, { database, mailServer }) {
  const settings = buildSettings({ database, mailServer });
  const script = spawnScript(testContext, 'backend/src/index.js', settings);
  const [, port] = await script.waitForOutput(/"port":(\d+),"msg":"listening"/);
  return { ...script, mailServer, url: `http://127.0.0.1:${port}` };
}
