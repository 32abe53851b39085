import { render, screen } from '@testing-library/react-native';

import { launchTestApp } from '@test-support/app';

import { SafetySection } from './SafetySection';

const NOTICE = { title: 'Recall', issuer: 'Health Canada', date: null, url: 'https://example.com' };

it.each([
  ['found', 'Health Canada'],
  ['possibly_related', 'Possibly related · Health Canada'],
] as const)('describes a %s notice as "%s"', async (safetyStatus, expectedDescription) => {
  const { wrapper } = await launchTestApp();
  const safetyNotices = [{ ...NOTICE, isPossiblyRelated: safetyStatus === 'possibly_related' }];

  render(<SafetySection report={{ safetyStatus, safetyNotices }} />, { wrapper });

  expect(await screen.findByText(expectedDescription)).toBeOnTheScreen();
});
