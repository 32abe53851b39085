/** @jest-environment node */
import { spawnSync } from 'node:child_process';

function loadMetroConfig(
  NODE_ENV: 'development' | 'production',
  PUBLIC_URL: string,
  directory = '.',
) {
  const env = { ...process.env, NODE_ENV, PUBLIC_URL };
  return spawnSync('node', [`${directory}/metro.config.js`], { env, encoding: 'utf8' });
}

test.each(['', 'api.example.com', 'http://api.example.com'])(
  'a release build with PUBLIC_URL=%j fails',
  (publicUrl) => {
    expect(loadMetroConfig('production', publicUrl).stderr).toContain('requires PUBLIC_URL');
  },
);

test('a release build accepts an https PUBLIC_URL', () => {
  expect(loadMetroConfig('production', 'https://api.example.com').status).toBe(0);
});

test('a development build needs no PUBLIC_URL', () => {
  expect(loadMetroConfig('development', '').status).toBe(0);
});

test('the exported browser preview needs no PUBLIC_URL', () => {
  expect(loadMetroConfig('production', '', 'dev').status).toBe(0);
});

describe('the generated iOS configuration', () => {
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  const { ios } = JSON.parse(spawnSync('npx', command, { encoding: 'utf8' }).stdout);

  test('adopts the scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  });

  test('declares that photos are collected and that nothing is tracked', () => {
    expect(ios.privacyManifests.NSPrivacyTracking).toBe(false);
    expect(ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePhotosorVideos',
      }),
    );
  });
});
