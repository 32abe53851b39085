/**
 * Runs the app's positioning rules for the server's threshold benchmark. Reads a JSON array of
 * frames with their faces from stdin, and writes the instruction for each to stdout.
 */
import { readFileSync } from 'node:fs';

import { observeFace } from '@/features/scan/positioning/observation';
import { advancePositioning, INITIAL_POSITIONING } from '@/features/scan/positioning/stateMachine';
import type { DetectedFace, Frame } from '@/services/capture/types';

const STDIN_DESCRIPTOR = 0;

const samples: { frame: Frame; faces: DetectedFace[] }[] = JSON.parse(
  readFileSync(STDIN_DESCRIPTOR, 'utf8'),
);

const instructions = samples.map(({ frame, faces }) => {
  const sample = { timestampMs: 0, face: observeFace(frame, faces) };
  return advancePositioning(INITIAL_POSITIONING, sample).instruction;
});

console.log(JSON.stringify(instructions));
