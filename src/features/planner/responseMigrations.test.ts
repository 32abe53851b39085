import type { Plan } from '@/api/generated/api';
import { buildPlan } from '@test-support/planner';

import { PLAN_RESPONSE_MIGRATIONS } from './responseMigrations';

const NEW_FIELDS = ['familyId', 'keywords', 'weekdays', 'intro', 'notes'];

test('a plan stored by version 1.1.0 gets its weekdays and gradual starts', () => {
  const plan = buildPlan();
  const storedJson = JSON.stringify(plan, (key, value) =>
    NEW_FIELDS.includes(key) ? undefined : value,
  );
  const migration = PLAN_RESPONSE_MIGRATIONS.find(({ urlPattern }) => urlPattern.test('/plans/1'));

  const migratedPlan = migration?.migrateResponse(JSON.parse(storedJson) as never) as Plan;

  expect(migratedPlan).toMatchObject({ steps: plan.steps, notes: [] });
});
