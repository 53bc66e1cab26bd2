import type { Locator, Page } from '@playwright/test';

import {
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../dev/builders/specificationEvents';
import { expect, test } from './fixtures';

const dragFromCenter = async (
  page: Page,
  target: Locator,
  deltaX: number,
  deltaY: number,
) => {
  // A trial click waits until the shape has stopped moving.
  await page.getByTestId('pill').click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 6,
  });
  await page.mouse.up();
};

test('the default page replays the sample message and music', async ({
  page,
  overlay,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => 'fakeDevice' in window);

  await expect(overlay.getByTestId('pill')).toContainText('Running late');
  await expect(overlay.getByRole('button', { name: 'Song A' })).toBeVisible();
});

test.describe('with a message', () => {
  test.beforeEach(async ({ openScenario, emitEvent }) => {
    await openScenario('idle');
    await emitEvent(MESSAGE_EVENT);
  });

  test('a typed reply is sent', async ({ page, overlay, getCallArguments }) => {
    await overlay.getByTestId('pill').click();

    await overlay.getByRole('textbox', { name: 'Reply' }).click();
    await page.keyboard.type('on my way');
    await overlay.getByRole('button', { name: 'Send' }).click();

    await expect(overlay.getByTestId('pill')).toHaveCount(0);
    expect(await getCallArguments('sendReply')).toEqual([
      [MESSAGE_EVENT.key, 0, 'on my way'],
    ]);
  });

  test('a tap outside collapses the card', async ({ overlay, app }) => {
    await overlay.getByTestId('pill').click();
    await overlay.getByRole('textbox').click({ trial: true });

    await app.getByText('Show in the pill').click();

    await expect(overlay.getByTestId('pill-card')).toHaveCount(0, {
      timeout: 2000,
    });
  });

  test('a long press opens the hub', async ({ overlay }) => {
    await overlay.getByTestId('pill').click({ delay: 900 });

    await expect(overlay.getByTestId('hub-item')).toHaveCount(1);
  });

  test('a sideways swipe hides the pill', async ({ page, overlay }) => {
    await dragFromCenter(page, overlay.getByTestId('pill'), 90, 0);

    await expect(overlay.getByTestId('pill')).toHaveCount(0, { timeout: 2000 });
  });

  test('a downward swipe opens the shade', async ({
    page,
    overlay,
    getCallArguments,
  }) => {
    await dragFromCenter(page, overlay.getByTestId('pill'), 0, 90);

    await expect
      .poll(() => getCallArguments('openNotificationShade'))
      .toHaveLength(1);
  });

  test('a swipe dismisses a hub row without opening its app', async ({
    page,
    overlay,
    getCallArguments,
  }) => {
    await overlay.getByTestId('pill').click();
    await overlay.getByRole('button', { name: 'Open hub' }).click();

    await dragFromCenter(page, overlay.getByTestId('hub-item'), 140, 0);

    await expect
      .poll(() => getCallArguments('cancelNotification'))
      .toHaveLength(1);
    expect(await getCallArguments('openNotification')).toEqual([]);
  });
});

test.describe('with the music card open', () => {
  test.beforeEach(async ({ openScenario, emitEvent, overlay }) => {
    await openScenario('idle');
    await emitEvent(MEDIA_EVENT);
    await overlay.getByTestId('pill').click();
  });

  test('Pause stops the visualizer', async ({ overlay }) => {
    await overlay.getByRole('button', { name: 'Pause' }).click();

    await expect(
      overlay.getByTestId('pill-card').getByTestId('visualizer'),
    ).toHaveAttribute('data-playing', 'false');
  });

  test('dragging the volume past its end sets the maximum', async ({
    page,
    overlay,
    getCallArguments,
  }) => {
    await dragFromCenter(
      page,
      overlay.getByRole('slider', { name: 'Volume' }),
      170,
      0,
    );

    await expect
      .poll(() => getCallArguments('setStreamVolume'))
      .toContainEqual([15]);
  });

  test('a tap on the middle of the seek bar seeks there', async ({
    overlay,
    getCallArguments,
  }) => {
    await overlay.getByRole('slider', { name: 'Seek' }).click();

    await expect
      .poll(() => getCallArguments('seekTo'))
      .toEqual([['com.player', expect.closeTo(105_000, -4)]]);
  });
});
