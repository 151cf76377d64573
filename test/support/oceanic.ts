import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import type { Backend } from '../../dev/backend/startBackend.ts';
import { test as browserTest, expect, getButton, openApp } from './browserTest.ts';
import { getTextbox, startPlan } from './planning.ts';
import { startTestBackend } from './testBackend.ts';

/** An evening on which, on the daily schedule, no Atlantic track is active. */
const EVENING = new Date('2026-12-31T21:00:00Z');

/** A `test` whose page and server both stand at `EVENING`, with the app open on the plans list. */
export const test = browserTest.extend<{ backend: Backend }, { workerBackend: Backend }>({
  workerBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern
    async ({}, runTests) => {
      const backend = await startTestBackend({ clock: { now: () => EVENING } });
      await runTests(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ workerBackend: backend, page }, runTest) => {
      await setTrackSchedule(backend, 'continuous');
      await openApp(page, { backend: backend.url, now: EVENING.toISOString() });
      await runTest(backend);
    },
    { auto: true },
  ],
});

export async function setTrackSchedule(backend: Backend, schedule: 'continuous' | 'daily') {
  backend.feeds.setTrackSchedule(schedule);
  await backend.refreshFeeds();
}

/** Restarts the app `hours` after `EVENING`, with the server out of reach. */
export async function restartOffline(page: Page, backend: Backend, hours: number) {
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await openApp(page, { backend: backend.url, now: addHours(EVENING, hours).toISOString() });
}

export function getTrackCard(page: Page, id: string) {
  return page.getByTestId(`track-card-${id}`).filter({ visible: true });
}

export async function startOceanicPlan(page: Page, dep: string, dest: string, aircraftId = 'B77W') {
  await startPlan(page, { dep, dest, aircraftId, chips: ['Oceanic track'] });
}

/** From the editor to the ranked list. */
export async function compareTracks(page: Page) {
  await page.getByTestId('plan-editor-track').click();
  await expect(getTrackCard(page, 'off-track')).toBeVisible();
}

/** From the editor, through the ranked list, back to the editor. */
export async function flyTrack(page: Page, id: string) {
  await compareTracks(page);
  await getTrackCard(page, id).click();
  await getButton(page, `Fly track ${id}`).click();
}

export async function pasteMessage(page: Page, text: string) {
  await getButton(page, 'Paste').click();
  await getTextbox(page, 'Track message').fill(text);
  await getButton(page, 'Add tracks').click();
}

/** An online event's track Q, whose entry fix is in no navigation data, and a broken track R. */
export const EVENT_MESSAGE = `Tracks for tonight's event
dec 31/2000z to jan 01/0700z
q qqqqq 52/50 54/40 55/30 55/20 resno
east lvls 330 350 370
west lvls nil
r 53/50
east lvls 340
west lvls nil`;
