import { runServer } from './run-server';

export interface ModeOption {
  sandbox?: true;
}

export async function serve({ sandbox }: ModeOption): Promise<void> {
  if (sandbox) await runServer(process.env, 'sandbox', (await import('../../sandbox')).sandbox);
  else await runServer(process.env, 'production');
}
