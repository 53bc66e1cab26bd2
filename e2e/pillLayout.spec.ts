import type { Page } from '@playwright/test';

import {
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../dev/builders/specificationEvents';
import { expect, test } from './fixtures';

const SIZES = [
  { widthDp: 90, heightDp: 28 },
  { widthDp: 260, heightDp: 48 },
];

/** The text and drawings of the overlay that are under the camera or outside their shape. */
const findObscuredContent = (page: Page) =>
  page.evaluate(() => {
    const camera = document
      .querySelector('[data-testid="camera-cutout"]')!
      .getBoundingClientRect();
    const shapes = document.querySelectorAll(
      '[data-testid="pill"], [data-testid="pill-secondary"]',
    );

    return [...shapes].flatMap(shape => {
      const bounds = shape.getBoundingClientRect();
      return [...shape.querySelectorAll('[dir="auto"], svg, img, canvas')]
        .filter(element => {
          const { left, right, top, bottom } = element.getBoundingClientRect();
          const isUnderCamera =
            left < camera.right &&
            right > camera.left &&
            top < camera.bottom &&
            bottom > camera.top;
          const isClipped =
            left < bounds.left ||
            right > bounds.right ||
            top < bounds.top ||
            bottom > bounds.bottom;
          return isUnderCamera || isClipped;
        })
        .map(element => element.textContent || element.tagName);
    });
  });

for (const position of ['left', 'center', 'right']) {
  for (const size of SIZES) {
    test(`nothing is obscured at ${position}, ${size.widthDp} × ${size.heightDp} dp`, async ({
      page,
      openScenario,
      emitEvent,
      overlay,
    }) => {
      await openScenario('idle', { width: 320 });
      await page.evaluate(
        payload =>
          window.lozengeApp.store.dispatch({
            type: 'settings/updateSettings',
            payload,
          }),
        { position, ...size, autoCollapseSec: 10 },
      );
      await emitEvent(MEDIA_EVENT);
      await emitEvent({
        ...MESSAGE_EVENT,
        title: 'A conversation with a very long name',
        unread: 120,
      });
      const pill = overlay.getByTestId('pill');

      for (const openView of [
        () => pill.waitFor(),
        () => pill.click(),
        () => overlay.getByRole('button', { name: 'Open hub' }).click(),
      ]) {
        await openView();
        await expect
          .poll(() => findObscuredContent(page), { timeout: 5000 })
          .toEqual([]);
      }
    });
  }
}
