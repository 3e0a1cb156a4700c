import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { SWITCH_STORAGE_KEY, type SwitchValues } from '../../dev/switches';

const LOCAL_URL = /^(?:https?:\/\/(?:127\.0\.0\.1|localhost)[:/]|blob:|data:)/;
const ANIMATION_DURATION_MS = 350;
const MIN_TOUCH_SIZE = 44;

/** Fails a test whose page throws, or requests anything beyond loopback. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) => !LOCAL_URL.test(url.href),
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    // Keeps the dev server's hot reload from changing the page during a test.
    await page.routeWebSocket(/./, (socket) => {
      if (!LOCAL_URL.test(socket.url().replace(/^ws/, 'http')))
        faults.push(`Socket to ${socket.url()}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export async function openApp(page: Page, switchValues: Partial<SwitchValues> = {}) {
  const storedSwitches = JSON.stringify({ state: { modelSpeed: 'instant', ...switchValues } });
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [SWITCH_STORAGE_KEY, storedSwitches],
  );
  await page.goto('/');
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function chooseMenuAction(page: Page, name: string) {
  await clickButton(page, 'More actions');
  await clickButton(page, name);
}

export async function goBack(page: Page) {
  await page.getByLabel(/back$/i).filter({ visible: true }).last().click();
}

export async function startDraft(page: Page, notes: string) {
  await clickButton(page, 'New memo');
  await page.getByRole('textbox', { name: 'Meeting notes' }).fill(notes);
}

export async function generateMemo(page: Page, notes: string) {
  await startDraft(page, notes);
  await clickButton(page, 'Generate');
  await expect(page).toHaveTitle('Memo');
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('iframe').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function findSmallControls(page: Page) {
  // A switch has the platform's size, and its whole row toggles it.
  const controls = page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('textbox'));
  return controls.evaluateAll(
    (elements, minimumSize) =>
      elements
        // Text inside a sentence is exempt, as in WCAG. The phones draw their own Back button.
        .filter(
          (element) =>
            getComputedStyle(element).display !== 'inline' &&
            !/back$/i.test(element.ariaLabel ?? ''),
        )
        .filter((element) => {
          const { width, height } = element.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minimumSize;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_SIZE,
  );
}

/** Audits the current screen in light and dark. SCREENSHOT_DIRECTORY also saves both pictures. */
export async function auditScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const directory = process.env.SCREENSHOT_DIRECTORY;
    if (directory) await page.screenshot({ path: `${directory}/${name}-${colorScheme}.png` });
    expect.soft(await findSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await findSmallControls(page), `touch targets on ${name}`).toEqual([]);
}
