import { writeRecord } from './records';
import { SliceStorage, type SliceRestorers } from './SliceStorage';

const DEFAULTS = { items: ['default'], leadDays: 14, reminders: { am: '08:00', pm: '21:00' } };

async function restoreNotes(stored: object, restorers: SliceRestorers = {}) {
  await writeRecord('test/notes', stored);
  return (await SliceStorage.open('test/', { notes: DEFAULTS }, restorers)).savedStates.notes;
}

test('a field that the record lacks gets its default', async () => {
  expect(await restoreNotes({ leadDays: 7 })).toEqual({ ...DEFAULTS, leadDays: 7 });
});

test('a nested field that the record lacks gets its default', async () => {
  expect(await restoreNotes({ reminders: { am: '07:00' } })).toMatchObject({
    reminders: { am: '07:00', pm: '21:00' },
  });
});

test.each([{ items: [] }, { leadDays: null }, { leadDays: 0 }, { 'plan-1': ['owned'] }])(
  'the stored value %j is kept',
  async (stored) => {
    expect(await restoreNotes(stored)).toEqual({ ...DEFAULTS, ...stored });
  },
);

test("a slice's restorer receives the merged state", async () => {
  const restorers = { notes: (state: typeof DEFAULTS) => state.leadDays + 1 };

  expect(await restoreNotes({}, restorers)).toBe(15);
});
