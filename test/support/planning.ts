import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getButton, openApp } from './browserTest.ts';

interface PlanEntries {
  dep: string;
  dest: string;
  aircraftId: string;
  /** The labels of the rules and route type chips to select. */
  chips?: string[];
}

export const LONDON_TO_PARIS: PlanEntries = { dep: 'EGLL', dest: 'LFPG', aircraftId: 'A320' };

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getWaypointIdents(page: Page) {
  return page.getByTestId('plan-editor-waypoint-ident');
}

export async function selectAircraft(page: Page, aircraftId: string) {
  await page.getByTestId('plan-editor-aircraft').click();
  await getTextbox(page, 'Search aircraft').fill(aircraftId);
  await page.getByTestId(`aircraft-picker-row-${aircraftId}`).click();
}

/** Types into the sheet that the field `testId` opens, and confirms. */
export async function enterValue(page: Page, testId: string, text: string) {
  await page.getByTestId(testId).click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getButton(page, 'Done').click();
}

/** From the plans list to a filled editor without a route. */
export async function startPlan(page: Page, { dep, dest, aircraftId, chips = [] }: PlanEntries) {
  await getButton(page, 'New plan').click();
  await getTextbox(page, 'Departure').fill(dep);
  await getTextbox(page, 'Destination').fill(dest);
  await selectAircraft(page, aircraftId);
  for (const name of chips) await getChip(page, name).click();
}

export async function generateRoute(page: Page) {
  await getButton(page, 'Generate route').click();
  await expect(getWaypointIdents(page).first()).toBeVisible();
}

export async function savePlan(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('plan-summary-distance')).toBeVisible();
}

/** From the plans list to the summary of a saved plan. */
export async function createPlan(page: Page, entries: PlanEntries) {
  await startPlan(page, entries);
  await savePlan(page);
}

/** From the summary; leaves the export sheet open. */
export async function exportFile(page: Page, targetName: string) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: targetName }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Share/).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

export async function addWaypoint(page: Page, text: string) {
  await getButton(page, 'Add waypoint').click();
  await getTextbox(page, 'Ident or position').fill(text);
  await page.getByTestId('plan-editor-waypoint-suggestion').first().click();
}

/** Restarts the app with `params` and opens the summary of the only plan. */
export async function reopenSummary(page: Page, params: Record<string, string> = {}) {
  await openApp(page, params);
  await page.getByTestId('plans-list-card').click();
  await getButton(page, 'Summary').click();
}
