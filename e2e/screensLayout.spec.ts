import type { Locator } from '@playwright/test';

import type { ScenarioName } from '../dev/scenarios/scenarios';
import { expect, test } from './fixtures';

const SMALL_PHONE = { width: 320, language: 'ru' };
const SKIP = 'Пропустить';

/** The scenario, then the buttons that lead to the screen. */
const SCREEN_PATHS: Record<string, [ScenarioName, ...string[]]> = {
  'onboarding step 1': ['fresh-install'],
  'onboarding step 2': ['fresh-install', SKIP],
  'onboarding step 3': ['fresh-install', SKIP, SKIP],
  'Home without permissions': [
    'fresh-install',
    SKIP,
    SKIP,
    SKIP,
    'Сохранить',
    'Готово',
  ],
  Home: ['idle'],
  Customise: ['idle', 'Вид'],
  'App selection': ['idle', 'Приложения'],
  'the app options': ['idle', 'Приложения', 'Параметры: Chat'],
  Timer: ['idle', 'Таймер'],
  Shortcuts: ['idle', 'Ярлыки', 'Добавить ярлык', 'Calculator'],
  Settings: ['idle', 'Настройки'],
  'a help sheet': ['idle', 'Настройки', 'Сообщения видны дважды'],
  'a confirmation': ['idle', 'Настройки', 'Удалить все данные'],
};

/** The texts that leave the display, are truncated, or break in the middle of a word. */
const findOverflowingTexts = (app: Locator): Promise<string[]> =>
  app.evaluate(root => {
    const rootBounds = root.getBoundingClientRect();
    return [...root.querySelectorAll<HTMLElement>('[dir="auto"]')]
      .filter(text => !text.closest('[aria-hidden="true"], [role="img"]'))
      .filter(text => {
        // Without this, a word that is too wide wraps instead of overflowing.
        text.style.overflowWrap = 'normal';
        const { left, right } = text.getBoundingClientRect();
        return (
          left < rootBounds.left ||
          right > rootBounds.right ||
          text.scrollWidth > text.clientWidth
        );
      })
      .map(text => text.innerText);
  });

// A display of 640 dp, plus the page's padding.
test.use({ viewport: { width: 1280, height: 664 } });

for (const [screenName, [scenario, ...buttonNames]] of Object.entries(
  SCREEN_PATHS,
)) {
  test(`no text overflows on ${screenName} at 320 dp in Russian`, async ({
    page,
    app,
    openScenario,
  }) => {
    await openScenario(scenario, SMALL_PHONE);
    for (const name of buttonNames) {
      await app.getByRole('button', { name, exact: true }).click();
    }
    await expect(app.getByRole('heading').first()).toBeInViewport();
    await page.evaluate(() => document.fonts.ready);

    expect(await findOverflowingTexts(app)).toEqual([]);
  });
}

test('the longest onboarding step shows Skip without scrolling', async ({
  app,
  openScenario,
}) => {
  await openScenario('fresh-install', SMALL_PHONE);

  await expect(app.getByRole('button', { name: SKIP })).toBeInViewport({
    ratio: 1,
  });
});

test('the preview and Save stay in view at the end of Customise', async ({
  app,
  openScenario,
}) => {
  await openScenario('idle', { width: 320 });
  await app.getByRole('button', { name: 'Customise' }).click();

  await app.getByRole('textbox', { name: 'Glow colour' }).click();

  await expect(app.getByRole('button', { name: /preview/ })).toBeInViewport({
    ratio: 1,
  });
  await expect(app.getByRole('button', { name: 'Save' })).toBeInViewport({
    ratio: 1,
  });
});

test('the header starts below the status bar', async ({
  phone,
  app,
  openScenario,
}) => {
  await openScenario('idle');
  await app.getByRole('button', { name: 'Settings' }).click();

  const statusBar = (await phone.locator('.status-bar').boundingBox())!;
  const backButton = (await app
    .getByRole('button', { name: 'Back' })
    .boundingBox())!;

  expect(backButton.y).toBeGreaterThanOrEqual(statusBar.y + statusBar.height);
});
