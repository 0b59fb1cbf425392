import { execSync } from 'node:child_process';

/** The build skips whatever is fresh. */
export default function build() {
  if (!process.env.SKIP_BUILD) execSync('npm run --silent build', { stdio: 'inherit' });
}
