import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { nginxProgram } from '../../scripts/tools.mjs';
import { testFolder } from '../../server/test/harness';
import { reservePort } from '../../server/test/ports';
import { until } from '../../server/test/process';

const TEMP_FOLDERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

export function documentedBlock(): string {
  const docs = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  return /```nginx\n(.*?)```/s.exec(docs)![1]!;
}

/** nginx on loopback, in front of `upstream`, until the test ends. */
export async function startNginx(upstream: string, block = documentedBlock()) {
  const [home, port] = [testFolder(), await reservePort()];
  const config = `
    daemon off; master_process off; pid nginx.pid; error_log error.log info;
    events {}
    http {
      access_log access.log;
      ${TEMP_FOLDERS.map((name) => `${name}_temp_path ${name};`).join(' ')}
      server {
        listen 127.0.0.1:${port};
        ${block.replaceAll('http://127.0.0.1:3000', upstream)}
      }
    }`;
  writeFileSync(path.join(home, 'nginx.conf'), config);
  const nginx = spawn(nginxProgram()!, ['-p', home, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  onTestFinished(async () => void (nginx.kill('SIGKILL') && (await once(nginx, 'exit'))));

  const url = `http://127.0.0.1:${port}`;
  await until('nginx', () => fetch(`${url}/health/live`).catch(() => false), 10_000);
  return { url, log: (name: 'access' | 'error') => readFileSync(path.join(home, `${name}.log`), 'utf8') };
}
