import { VoicePrompter } from './VoicePrompter';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Shows each prompt for its duration, and returns every utterance with its start time. */
function runScript(script: [prompt: string | null, durationMs: number][]) {
  const startedAtMs = performance.now();
  const utterances: [text: string, timeMs: number][] = [];
  const prompter = new VoicePrompter({
    speak: (text) => utterances.push([text, performance.now() - startedAtMs]),
    stop: () => undefined,
  });
  for (const [prompt, durationMs] of script) {
    if (prompt === null) prompter.stopPrompt();
    else prompter.startPrompt(prompt, prompt === 'stop');
    jest.advanceTimersByTime(durationMs);
  }
  return utterances;
}

it('speaks each new prompt at once', () => {
  const utterances = runScript([
    ['closer', 500],
    ['left', 500],
  ]);

  expect(utterances).toEqual([
    ['closer', 0],
    ['left', 500],
  ]);
});

it('repeats an unchanged prompt every 5 s', () => {
  expect(runScript([['closer', 11_000]]).map(([, timeMs]) => timeMs)).toEqual([0, 5000, 10_000]);
});

it('does not repeat a long prompt while it is still spoken', () => {
  const prompt = 'The light is above you. Step back from it, or face a window. Or tap Scan anyway.';

  expect(runScript([[prompt, 7000]])).toHaveLength(1);
});

it('waits 3 s before speaking a prompt that returns', () => {
  const utterances = runScript([
    ['closer', 500],
    ['left', 500],
    ['closer', 2500],
  ]);

  expect(utterances.slice(2)).toEqual([['closer', 3000]]);
});

it('drops a waiting prompt that no longer applies', () => {
  const utterances = runScript([
    ['closer', 500],
    ['left', 500],
    ['closer', 500],
    ['still', 4000],
  ]);

  expect(utterances.map(([text]) => text)).toEqual(['closer', 'left', 'still']);
});

it('stays silent after it is stopped', () => {
  expect(
    runScript([
      ['closer', 500],
      [null, 20_000],
    ]),
  ).toHaveLength(1);
});

it('stops the current utterance when the prompt changes', () => {
  const speech = { speak: jest.fn(), stop: jest.fn() };
  const prompter = new VoicePrompter(speech);
  prompter.startPrompt('closer');
  jest.advanceTimersByTime(100);
  speech.stop.mockClear();

  prompter.startPrompt('left');

  expect(speech.stop).toHaveBeenCalledTimes(1);
});

it('speaks a time-critical prompt at once when it returns', () => {
  const utterances = runScript([
    ['stop', 500],
    ['left', 700],
    ['stop', 500],
  ]);

  expect(utterances[2]).toEqual(['stop', 1200]);
});

it('does not repeat a time-critical prompt if nothing was spoken in between', () => {
  expect(
    runScript([
      ['stop', 500],
      [null, 300],
      ['stop', 500],
    ]),
  ).toHaveLength(1);
});
