import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { AvoidTermResolution } from '@/api/generated/api';
import { launchTestApp } from '@test-support/app';
import { flushUpdates, pressControl } from '@test-support/interactions';

import { AvoidInput } from './AvoidInput';
import { useAvoidInput } from './useAvoidInput';

const RESOLVE_ROUTE = 'POST /avoid-terms/resolve';

async function renderInput(term: string, fields?: Partial<AvoidTermResolution>) {
  const resolution = {
    term,
    status: 'known',
    meaning: '',
    examples: [],
    hasMore: false,
    ...fields,
  };
  const app = await launchTestApp({
    handleRequest: () => (fields ? { data: [resolution] } : 'unreachable'),
  });
  function Form() {
    return <AvoidInput label="Avoid" input={useAvoidInput([term])} />;
  }
  renderRouter({ index: Form }, { wrapper: app.wrapper });
  await flushUpdates(() => jest.advanceTimersByTime(5000));
  return app;
}

test('a chip says what its term catches', async () => {
  await renderInput('perfume', { examples: ['Parfum', 'Citral'], hasMore: true });

  expect(screen.getByText('Catches Parfum, Citral and more')).toBeOnTheScreen();
});

test('a misspelled term is replaced by its correction', async () => {
  await renderInput('penuts', { status: 'misspelled', meaning: 'Peanut' });

  await pressControl(/Did you mean Peanut/);

  expect(screen.getByTestId('avoid-term')).toHaveTextContent(/Peanut/);
});

test('an unknown term is quoted when it is matched as typed', async () => {
  const { listRequestBodies } = await renderInput('zyxwort', { status: 'unknown' });

  await pressControl(/Match as typed/);

  expect(listRequestBodies(RESOLVE_ROUTE).at(-1)).toEqual({ terms: ['"zyxwort"'] });
});

test('a term that could not be resolved says so', async () => {
  await renderInput('Lanolin');

  expect(await screen.findByText(/Not checked yet/)).toBeOnTheScreen();
});

test('the word "pregnant" is not sent', async () => {
  const { listRequests } = await renderInput('pregnant', {});

  expect(listRequests(RESOLVE_ROUTE)).toEqual([]);
});
