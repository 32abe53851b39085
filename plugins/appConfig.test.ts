/** @jest-environment node */
import { spawnSync } from 'node:child_process';

const PRINT_CONFIG = "console.log(JSON.stringify(require('expo/config').getConfig('.').exp))";

function loadConfig(NODE_ENV: 'development' | 'production', PUBLIC_URL: string) {
  const env = { ...process.env, NODE_ENV, PUBLIC_URL };
  return spawnSync('node', ['--eval', PRINT_CONFIG], { env, encoding: 'utf8' });
}

test.each(['', 'api.example.com', 'http://api.example.com'])(
  'a release build with PUBLIC_URL=%j fails',
  (publicUrl) => {
    expect(loadConfig('production', publicUrl).stderr).toContain('requires PUBLIC_URL');
  },
);

test('a release build embeds PUBLIC_URL', () => {
  const config = JSON.parse(loadConfig('production', 'https://api.example.com').stdout);

  expect(config.extra.apiUrl).toBe('https://api.example.com');
});

test('a development build needs no PUBLIC_URL', () => {
  expect(loadConfig('development', '').status).toBe(0);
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
