/** Prints the changes that Progress and the latest report show for one `GET /progress` response. */
import { readFileSync } from 'node:fs';

import type { Progress } from '@/api/generated/api';
import { findChanges } from '@/features/progress/changes';

function analyzeFile(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run analyze:progress -- FILE');
  const progress = JSON.parse(readFileSync(filePath, 'utf8')) as Progress | null;
  if (!Array.isArray(progress?.scanDays)) {
    throw new Error(`${filePath} is not a GET /progress response: it has no scanDays array.`);
  }
  return progress.scanDays.length > 0 ? findChanges(progress.scanDays) : [];
}

try {
  console.log(JSON.stringify(analyzeFile(process.argv[2]), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
