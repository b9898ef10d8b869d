import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { expect, test } from '@playwright/test';

const BUILDS = [
  { name: 'app', tag: '@app' },
  { name: 'sub-path', tag: '@variant', env: { BASE_PATH: '/garden/feed' } },
  // Every script differs from the first build's, in name and content, as after a real update.
  { name: 'next', tag: '@variant', options: ['--no-minify'] },
  { name: 'baseline', tag: '@baseline', env: { ROUTES_DIR: 'bench/baseline' } },
];

for (const { name, tag, env, options = [] } of BUILDS) {
  test(`the ${name} build`, { tag }, () => {
    execFileSync(process.execPath, ['scripts/build-web.mjs', `.builds/${name}`, ...options], {
      env: { ...process.env, ...env },
    });
    expect(existsSync(`.builds/${name}/sw.js`)).toBe(true);
  });
}
