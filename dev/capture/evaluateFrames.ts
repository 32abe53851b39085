/**
 * Runs the app's positioning rules for the server's threshold benchmark. Reads a JSON array of frames
 * with their faces from stdin, and writes each frame's instruction and light to stdout.
 */
import { readFileSync } from 'node:fs';

import { chooseFraming } from '@/features/scan/positioning/framing';
import { observeFrame } from '@/features/scan/positioning/observation';
import { findRule } from '@/features/scan/positioning/rules';
import { advancePositioning, INITIAL_POSITIONING } from '@/features/scan/positioning/stateMachine';
import type { DetectedFace, Frame } from '@/services/capture/types';

const STDIN_DESCRIPTOR = 0;

const samples: { frame: Frame; faces: DetectedFace[] }[] = JSON.parse(
  readFileSync(STDIN_DESCRIPTOR, 'utf8'),
);

const results = samples.map(({ frame, faces }) => {
  const sample = observeFrame(frame, faces, chooseFraming(null, 0));
  const { instruction, corrections } = advancePositioning(INITIAL_POSITIONING, sample, 0);
  const lightPrompt = corrections.find((item) => findRule(item)?.check === 'light') ?? null;
  return { instruction, lightPrompt, face: sample.face };
});

console.log(JSON.stringify(results));
