/** Fails if an exported production bundle holds dev code or is too large. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|test-support)\//;

function checkBundle(platform: string): void {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map.`);

  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  if (!sources.includes('/index.ts')) throw new Error(`${mapPath} does not list /index.ts.`);
  if (devSources.length > 0) throw new Error(`${platform} bundles ${devSources.join(', ')}.`);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${platform} exceeds ${MAX_BUNDLE_BYTES} bytes.`);
}

['ios', 'android'].forEach(checkBundle);
