import { openDatabaseAsync } from 'expo-sqlite';

import { createUserDatabase } from '@/shared/storage/userDatabase';

import { createMemoryDatabase } from '../../../../../test/support/memoryDatabase';
import { createFlightPlan } from '../../../../../test/support/planFixtures';
import { listPlans, PLAN_PAGE_SIZE, readPlan, writePlan } from './planRepository';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const plan = createFlightPlan();
let database;

beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue(createMemoryDatabase());
  database = createUserDatabase();
  await writePlan(database, plan);
});

describe('the plan repository', () => {
  it('replaces a plan that is saved again', async () => {
    await writePlan(database, { ...plan, cruiseFt: 37_000 });
    expect(await listPlans(database, 0)).toMatchObject([{ plan: { cruiseFt: 37_000 } }]);
  });

  it('lists the most recently updated plan first', async () => {
    const laterPlan = { ...createFlightPlan(), updatedAt: '2027-02-01T00:00:00.000Z' };
    await writePlan(database, laterPlan);
    expect((await listPlans(database, 0)).map(({ id }) => id)).toEqual([laterPlan.id, plan.id]);
  });

  it('lists each plan on exactly one page', async () => {
    for (let count = 0; count < PLAN_PAGE_SIZE; count++)
      await writePlan(database, createFlightPlan());
    const ids = [...(await listPlans(database, 0)), ...(await listPlans(database, 1))].map(
      ({ id }) => id,
    );
    expect([ids.length, new Set(ids).size]).toEqual([PLAN_PAGE_SIZE + 1, PLAN_PAGE_SIZE + 1]);
  });

  it.each(['{"dep":"EG', '{"dep":"EGLL"}', 'null'])(
    'lists the unreadable row %s beside the others',
    async (json) => {
      await database.execute('INSERT INTO plans VALUES (?, ?, ?)', ['damaged', '2020', json]);
      expect(await listPlans(database, 0)).toEqual([
        { id: plan.id, plan },
        { id: 'damaged', plan: null },
      ]);
    },
  );

  it('keeps the stored plan when its replacement is invalid', async () => {
    await expect(writePlan(database, { ...plan, cruiseFt: NaN })).rejects.toThrow('cruiseFt');
    expect(await readPlan(database, plan.id)).toEqual(plan);
  });
});
