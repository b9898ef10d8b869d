import { execFileSync } from 'node:child_process';

function introspect(env = {}) {
  const json = execFileSync(
    process.execPath,
    ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, ...env },
    },
  );
  return JSON.parse(json)._internal.modResults;
}

function asked({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
}

test('a release asks for no permission, and has no cloud backup and no updates over the air', () => {
  const config = introspect();
  const [application] = config.android.manifest.manifest.application;
  const updates = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED',
  );

  expect(asked(config)).toEqual([]);
  expect(application.$['android:allowBackup']).toBe('false');
  expect(updates.$['android:value']).toBe('false');
  expect(config.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('a development build asks for the internet alone', () => {
  expect(asked(introspect({ APP_VARIANT: 'development' }))).toEqual([
    'android.permission.INTERNET',
  ]);
});
