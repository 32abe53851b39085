import { spawnSync } from 'node:child_process';

export function findChromium(): string {
  const { stdout } = spawnSync('which', ['chromium', 'chromium-browser'], { encoding: 'utf8' });
  const executablePath = process.env.CHROMIUM_PATH ?? stdout.split('\n')[0];
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
