import { flightPlanSchema, type FlightPlan } from '@thirty-west/core/plan';

import { parseStoredJson, type UserDatabase } from '@/shared/storage';

export const PLAN_PAGE_SIZE = 20;

/** `plan` is null when the stored row is unreadable. Such a row is listed, and never altered. */
export interface StoredPlan {
  id: string;
  plan: FlightPlan | null;
}

interface PlanRow {
  id: string;
  json: string;
}

/** The most recently updated first. */
export async function listPlans(database: UserDatabase, pageIndex: number): Promise<StoredPlan[]> {
  const rows = await database.query<PlanRow>(
    'SELECT id, json FROM plans ORDER BY updated_at DESC, id DESC LIMIT ? OFFSET ?',
    [PLAN_PAGE_SIZE, pageIndex * PLAN_PAGE_SIZE],
  );
  return rows.map(({ id, json }) => ({ id, plan: parseStoredJson(json, flightPlanSchema) }));
}

/** Null when the plan is missing or unreadable. */
export async function readPlan(database: UserDatabase, id: string): Promise<FlightPlan | null> {
  const [row] = await database.query<PlanRow>('SELECT id, json FROM plans WHERE id = ?', [id]);
  return row ? parseStoredJson(row.json, flightPlanSchema) : null;
}

/** Validates first, so that nothing is stored that could not be read back. */
export async function writePlan(database: UserDatabase, plan: FlightPlan): Promise<void> {
  const json = JSON.stringify(flightPlanSchema.parse(plan));
  await database.execute('INSERT OR REPLACE INTO plans (id, updated_at, json) VALUES (?, ?, ?)', [
    plan.id,
    plan.updatedAt,
    json,
  ]);
}

export async function deletePlan(database: UserDatabase, id: string): Promise<void> {
  await database.execute('DELETE FROM plans WHERE id = ?', [id]);
}
