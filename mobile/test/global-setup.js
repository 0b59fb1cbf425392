const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Saves the server's OpenAPI document for `reply-check.ts`. */
module.exports = ({ rootDir }) => {
  const root = path.join(rootDir, '..');
  const document = execFileSync(process.execPath, ['--import', 'tsx', 'server/test/print-openapi.ts'], {
    cwd: root,
    maxBuffer: Infinity,
  });
  mkdirSync(path.join(root, '.cache'), { recursive: true });
  process.env.OPENAPI_FILE = path.join(root, '.cache/openapi.json');
  writeFileSync(process.env.OPENAPI_FILE, document);
};
