import type { Locator } from '@playwright/test';

import { expect, test } from './fixtures';

const LONG_PRESS_DURATION_MS = 700;

type Drag = { deltaX?: number; deltaY?: number; holdMs?: number };

const dragFromCenter = async (
  target: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0 }: Drag,
) => {
  const page = target.page();
  // hover waits until the target has stopped moving.
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 20,
  });
  await page.mouse.up();
};

const pressButton = (app: Locator, name: string) =>
  app.getByRole('button', { name, exact: true }).click();

test.beforeEach(({ openScenario }) => openScenario('idle'));

test('a slider dragged past its end stops at the limit', async ({ app }) => {
  await pressButton(app, 'Customise');

  await dragFromCenter(app.getByRole('slider', { name: 'Width' }), {
    deltaX: -200,
  });

  await expect(app.getByText('90 dp')).toBeVisible();
});

test('the preview follows the offset slider', async ({ app }) => {
  await pressButton(app, 'Customise');
  const title = app
    .getByRole('button', { name: /preview/ })
    .getByText('Low Tide');
  const getTitleY = async () => (await title.boundingBox())!.y;
  const initialY = await getTitleY();

  await dragFromCenter(app.getByRole('slider', { name: 'Vertical offset' }), {
    deltaX: 200,
  });

  await expect.poll(getTitleY).toBeCloseTo(initialY + (80 - 8), 0);
});

for (const testId of ['shortcut-handle', 'shortcut']) {
  test(`dragging a ${testId} reorders the shortcuts`, async ({ app }) => {
    await pressButton(app, 'Shortcuts');
    for (const label of ['Bank', 'Browser', 'Camera']) {
      await pressButton(app, 'Add shortcut');
      await pressButton(app, label);
    }

    await dragFromCenter(app.getByTestId(testId).first(), {
      deltaY: 125,
      holdMs: LONG_PRESS_DURATION_MS,
    });

    await expect(app.getByRole('listitem')).toHaveText([
      'Browser',
      'Camera',
      'Bank',
    ]);
  });
}

test('the app picker scrolls to its last app', async ({ page, app }) => {
  await pressButton(app, 'Shortcuts');
  await pressButton(app, 'Add shortcut');
  await app.getByRole('button', { name: 'Bank' }).hover();

  // The list grows as it scrolls.
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(app.getByRole('button', { name: 'Weather' })).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass({ timeout: 15_000 });
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ app }) => {
    await pressButton(app, 'Settings');
    await pressButton(app, 'Clear all data');
    await expect(app.getByRole('button', { name: 'Cancel' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('closes when it is dragged down', async ({ app }) => {
    await dragFromCenter(
      app.getByRole('heading', { name: 'Clear all data?' }),
      { deltaY: 200 },
    );

    await expect(app.getByTestId('sheet')).toHaveCount(0);
  });

  test('closes on a tap outside it', async ({ app }) => {
    await app.getByRole('heading', { name: 'Clear all data?' }).hover();

    await pressButton(app, 'Close');

    await expect(app.getByTestId('sheet')).toHaveCount(0);
  });
});
