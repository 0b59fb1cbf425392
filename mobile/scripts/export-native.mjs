// Bundles the app into `dist-native/`, for the platforms named as arguments or else for both.
import { execSync } from 'node:child_process';

const platforms = process.argv.length > 2 ? process.argv.slice(2) : ['ios', 'android'];
const options = platforms.map((platform) => `--platform ${platform}`);

// The hermes-compiler package has binaries for macOS, Windows and x64 Linux.
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(
    `There is no Hermes compiler for Linux on ${process.arch}, so the bundles are not compiled to bytecode.`,
  );
  // Metro doesn't minify for bytecode either.
  options.push('--no-bytecode', '--no-minify');
}

execSync(`npx expo export ${options.join(' ')} --output-dir dist-native`, { stdio: 'inherit' });
