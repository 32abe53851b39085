/** Fails if a production bundle, as a release ships it, holds dev code or is too large. */
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e|test-support)\//;
const NESTED_APP_CONFIG = "import 'tsx/cjs'; export { default } from '../../app.config';";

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

/** Returns the Xcode project that `expo prebuild` generates, without touching `ios/`. */
function generateXcodeProject(): string {
  const projectRoot = mkdtempSync('dist/prebuild-');
  try {
    copyFileSync('package.json', path.join(projectRoot, 'package.json'));
    writeFileSync(path.join(projectRoot, 'app.config.ts'), NESTED_APP_CONFIG);
    execFileSync('npx', ['expo', 'prebuild', projectRoot, '--platform', 'ios', '--no-install']);
    return readFileSync(path.join(projectRoot, 'ios/Stipple.xcodeproj/project.pbxproj'), 'utf8');
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

/** The bundles are exported with source maps, so their sizes hold only for a release with one. */
function checkIosReleaseSourceMap(): void {
  if (!generateXcodeProject().includes('SOURCEMAP_FILE')) {
    throw new Error('The Xcode project lacks SOURCEMAP_FILE, so a release ships a larger bundle.');
  }
}

checkIosReleaseSourceMap();
['ios', 'android'].forEach(checkBundle);
