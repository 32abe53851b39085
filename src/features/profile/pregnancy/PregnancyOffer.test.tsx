import { renderRouter, screen } from 'expo-router/testing-library';
import { Text, TextInput } from 'react-native';

import { launchAccountApp } from '@test-support/accountApp';
import { fillField, pressControl } from '@test-support/interactions';

import { useAvoidInput } from '../useAvoidInput';
import { PregnancyOffer } from './PregnancyOffer';
import { selectPregnancyChoice } from './pregnancySlice';

async function renderOffer(initialTerms: string[], profileTerms?: string[]) {
  function Form() {
    const input = useAvoidInput(initialTerms);
    return (
      <>
        <TextInput aria-label="Term" value={input.text} onChangeText={input.changeText} />
        <PregnancyOffer input={input} profileTerms={profileTerms} />
        <Text testID="terms">{input.terms.join(', ')}</Text>
      </>
    );
  }
  const app = await launchAccountApp();
  renderRouter({ index: Form }, { wrapper: app.wrapper });
  return app;
}

test('replaces the typed word with the three terms, and stores the choice', async () => {
  const { store } = await renderOffer(['Lanolin']);
  await fillField('Term', 'Pregnant');

  await pressControl('Avoid these three');

  expect(screen.getByTestId('terms')).toHaveTextContent(
    'Lanolin, Retinoids, Hydroquinone, Salicylic acid',
  );
  expect(screen.getByLabelText('Term')).toHaveDisplayValue('');
  expect(selectPregnancyChoice(store.getState()).isChosen).toBe(true);
});

test('removes a stored word, but keeps a term that also names an ingredient', async () => {
  await renderOffer(['breastfeeding', 'Arbutin (pregnancy)']);

  await pressControl('Avoid these three');

  expect(screen.getByTestId('terms')).toHaveTextContent(/^Arbutin \(pregnancy\), Retinoids/);
  expect(screen.queryByText('Avoid these three')).toBeNull();
});

test("adds the terms to the profile when the field edits a plan's list", async () => {
  const app = await renderOffer(['Talc', 'pregnant'], ['Lanolin']);

  await pressControl('Avoid these three');

  expect(app.listRequestBodies('PATCH /profile')).toEqual([
    {
      avoidIngredients: ['Retinoids', 'Hydroquinone', 'Salicylic acid'],
      baseLists: { avoidIngredients: [] },
    },
  ]);
  expect(screen.getByTestId('terms')).toHaveTextContent('Talc');
});
