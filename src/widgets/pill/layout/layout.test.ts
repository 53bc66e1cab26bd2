import fc from 'fast-check';

import {
  DEFAULT_SETTINGS,
  POSITIONS,
  SETTING_RANGES,
} from '../../../features/settings/pillSettings';
import { getRightDp, hasOverlap, type Rect } from '../../../shared/math/rect';
import { layOutCard } from './cardLayout';
import { layOutCollapsedPill } from './collapsedLayout';
import type { RowLayout } from './rowLayout';

const RUN_OPTIONS = { seed: 1, numRuns: 3000 };

const displays = fc
  .record({
    widthDp: fc.integer({ min: 320, max: 800 }),
    cutoutPercent: fc.oneof(fc.constant(50), fc.integer({ min: 0, max: 100 })),
    cutoutTopDp: fc.integer({ min: 0, max: 20 }),
    cutoutWidthDp: fc.integer({ min: 16, max: 220 }),
    cutoutHeightDp: fc.integer({ min: 16, max: 50 }),
  })
  .map(values => ({
    widthDp: values.widthDp,
    heightDp: 800,
    cutout: {
      leftDp: Math.round(
        ((values.widthDp - values.cutoutWidthDp) * values.cutoutPercent) / 100,
      ),
      topDp: values.cutoutTopDp,
      widthDp: values.cutoutWidthDp,
      heightDp: values.cutoutHeightDp,
    },
  }));

const appearances = fc
  .record({
    position: fc.constantFrom(...POSITIONS),
    widthDp: fc.integer(SETTING_RANGES.widthDp),
    heightDp: fc.integer(SETTING_RANGES.heightDp),
    offsetDp: fc.integer(SETTING_RANGES.offsetDp),
  })
  .map(values => ({ ...DEFAULT_SETTINGS, ...values }));

const collapsedPills = fc
  .record({
    display: displays,
    appearance: appearances,
    requirements: fc.record({
      leadingDp: fc.integer({ min: 29, max: 46 }),
      trailingDp: fc.integer({ min: 11, max: 120 }),
      usesWidthSetting: fc.boolean(),
      hasSecondary: fc.boolean(),
    }),
  })
  .map(input => ({
    ...input,
    ...layOutCollapsedPill(input.requirements, input.appearance, input.display),
  }));

const pillsWithSecondary = collapsedPills.filter(
  ({ requirements }) => requirements.hasSecondary,
);

const getContentRects = (frame: Rect, row: RowLayout) =>
  [row.leadingSpan, row.trailingSpan]
    .filter(span => span !== null)
    .map(span => ({
      ...frame,
      leftDp: frame.leftDp + span.leftDp,
      widthDp: span.widthDp,
    }));

test('collapsed content is never under the camera', () => {
  fc.assert(
    fc.property(collapsedPills, ({ frame, row, display }) =>
      getContentRects(frame, row).every(
        rect => !hasOverlap(rect, display.cutout),
      ),
    ),
    RUN_OPTIONS,
  );
});

test('collapsed content always gets the width that it requires', () => {
  fc.assert(
    fc.property(
      collapsedPills,
      ({ row, requirements }) =>
        row.leadingSpan.widthDp + (row.trailingSpan?.widthDp ?? 0) >=
        requirements.leadingDp + requirements.trailingDp,
    ),
    RUN_OPTIONS,
  );
});

test('the pill and the secondary circle stay on the display', () => {
  fc.assert(
    fc.property(pillsWithSecondary, ({ frame, secondaryFrame, display }) =>
      [frame, secondaryFrame!].every(
        rect => rect.leftDp >= 0 && getRightDp(rect) <= display.widthDp,
      ),
    ),
    RUN_OPTIONS,
  );
});

test('the secondary circle overlaps neither the pill nor the camera', () => {
  fc.assert(
    fc.property(pillsWithSecondary, ({ frame, secondaryFrame, display }) =>
      [frame, display.cutout].every(rect => !hasOverlap(rect, secondaryFrame!)),
    ),
    RUN_OPTIONS,
  );
});

test('card content is never under the camera', () => {
  fc.assert(
    fc.property(appearances, displays, (appearance, display) => {
      const { maxFrame, strip } = layOutCard(appearance, display, false);
      const stripFrame = {
        ...maxFrame,
        topDp: maxFrame.topDp + strip.topDp,
        heightDp: strip.minHeightDp,
      };
      const body = {
        ...maxFrame,
        topDp: stripFrame.topDp + stripFrame.heightDp,
      };
      return [...getContentRects(stripFrame, strip.row), body].every(
        rect => !hasOverlap(rect, display.cutout),
      );
    }),
    RUN_OPTIONS,
  );
});
