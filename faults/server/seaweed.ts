import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';

import { reservePort } from '../../server/test/ports';
import { removeFolder, temporaryFolder, until } from '../../server/test/process';

const CREDENTIALS = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
const PARTS = ['master', 'volume', 'filer', 's3'];

/** The one on PATH, or else conda-forge's, installed once into `.cache`. */
function weedProgram(): string {
  if (!spawnSync('weed', ['version']).error) return 'weed';
  const prefix = fileURLToPath(new URL('../../.cache/seaweedfs', import.meta.url));
  const program = path.join(prefix, 'bin/weed');
  if (!existsSync(program))
    execFileSync('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', 'seaweedfs']);
  return program;
}

/** A throw-away S3-compatible store on loopback. */
export async function startSeaweed() {
  const home = temporaryFolder();
  const config = path.join(home, 's3.json');
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }));

  const ports: Record<string, number> = {};
  for (const part of PARTS) for (const flag of ['port', 'port.grpc']) ports[`${part}.${flag}`] = await reservePort();
  const flags = {
    ...ports,
    dir: home,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 200,
    'volume.minFreeSpace': '100MiB',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    's3.localSocket': path.join(home, 's3.sock'),
    'filer.localSocket': path.join(home, 'filer.sock'),
  };
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({ endpoint, region: 'us-east-1', credentials: CREDENTIALS, forcePathStyle: true });
  const launch = () => spawn(weedProgram(), args, { cwd: home, stdio: 'ignore' });
  let child = launch();

  /** A bucket takes writes once it has volumes. Just after a start, the write after the first can stall for 15 seconds. */
  async function readyBucket(Bucket: string) {
    for (const Key of ['first', 'second']) {
      await until('SeaweedFS', async () => {
        await client.send(new CreateBucketCommand({ Bucket })).catch(() => undefined);
        return client.send(new PutObjectCommand({ Bucket, Key, Body: 'x' })).catch(() => false);
      });
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    }
  }

  async function stop() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }

  const buckets: string[] = [];
  return {
    /** The settings of a new, empty bucket. */
    async newBucket() {
      const Bucket = randomUUID();
      await readyBucket(Bucket);
      buckets.push(Bucket);
      const { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY } = CREDENTIALS;
      return { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
    },
    stop,
    async start() {
      child = launch();
      for (const bucket of buckets) await readyBucket(bucket);
    },
    /** It then accepts connections and answers nothing. */
    async freeze() {
      child.kill('SIGSTOP');
      const answers = () => fetch(endpoint, { signal: AbortSignal.timeout(2000) }).then(Boolean, () => false);
      await until('SeaweedFS to freeze', async () => !(await answers()));
    },
    thaw: () => child.kill('SIGCONT'),
    async remove() {
      await stop();
      removeFolder(home);
    },
  };
}
