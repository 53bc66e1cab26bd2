import type { ReactNode } from 'react';

import type { Display } from '../../features/device/deviceSlice';
import type { HubItem } from '../../features/pill/itemTypes';
import type { Scene } from '../../features/pill/sceneSelectors';
import { type Rect, shrinkToCenter } from '../../shared/math/rect';
import { ItemCard } from './card/ItemCard';
import { CollapsedButton } from './collapsed/CollapsedButton';
import { CollapsedRow, layOutCollapsedContent } from './collapsed/CollapsedRow';
import { HubButton } from './collapsed/HubButton';
import { Hub } from './hub/Hub';
import type { TextContext } from './items/itemView';
import { getAccessibleLabel, getItemView } from './items/itemViews';
import {
  type CardLayout,
  getUnlockFrame,
  layOutCard,
} from './layout/cardLayout';
import { createFrame, getHubButtonFrame } from './layout/collapsedLayout';
import type { Layer } from './shell/useLayerTransition';
import type { PillTheme } from './theme/usePillTheme';
import { UnlockAnimation } from './unlock/UnlockAnimation';

export type VisibleScene = Exclude<Scene, { kind: 'hidden' }>;

type SceneContext = TextContext & {
  theme: PillTheme;
  display: Display;
  isReplying: boolean;
};

type SceneView = { layer: Layer; secondary?: { item: HubItem; frame: Rect } };

/** The point that the pill grows from and shrinks to. */
export const getEmptyFrame = (
  { appearance }: PillTheme,
  display: Display,
): Rect =>
  shrinkToCenter(createFrame(appearance.heightDp, appearance, display));

const createCollapsedView = (
  item: HubItem,
  secondaryItem: HubItem | null,
  context: SceneContext,
): SceneView => {
  const { theme, display, nowMs } = context;
  const view = getItemView(item.type);
  const content = view.getCollapsedContent(item, context, theme);
  const { frame, row, secondaryFrame } = layOutCollapsedContent(
    content,
    secondaryItem !== null,
    theme,
    display,
  );
  return {
    layer: {
      // Without the item's id, so that a burst of messages updates in place.
      key: `${item.type}:${content.title === undefined ? 'value' : 'text'}`,
      frame,
      content: (
        <CollapsedButton
          item={item}
          label={getAccessibleLabel(view.getSummary(item, context))}
          gestureTestId="pill-swipe"
        >
          <CollapsedRow
            item={item}
            content={content}
            layout={row}
            nowMs={nowMs}
          />
        </CollapsedButton>
      ),
    },
    secondary:
      secondaryItem && secondaryFrame
        ? { item: secondaryItem, frame: secondaryFrame }
        : undefined,
  };
};

const createCardView = (
  key: string,
  renderContent: (strip: CardLayout['strip']) => ReactNode,
  { theme, display, isReplying }: SceneContext,
): SceneView => {
  const { maxFrame, strip } = layOutCard(theme.appearance, display, isReplying);
  const content = renderContent(strip);
  return { layer: { key, frame: maxFrame, isCard: true, content } };
};

export const createSceneView = (
  scene: VisibleScene,
  context: SceneContext,
): SceneView => {
  const { theme, display, nowMs } = context;
  const key = scene.kind;
  switch (scene.kind) {
    case 'collapsed':
      return createCollapsedView(scene.item, scene.secondaryItem, context);
    case 'card':
      return createCardView(
        `card:${scene.item.id}`,
        strip => <ItemCard item={scene.item} nowMs={nowMs} strip={strip} />,
        context,
      );
    case 'hub':
      return createCardView(key, strip => <Hub strip={strip} />, context);
    case 'hubButton': {
      const frame = getHubButtonFrame(theme.appearance, display);
      return { layer: { key, frame, content: <HubButton /> } };
    }
    case 'unlock': {
      const frame = getUnlockFrame(theme.appearance, display);
      return { layer: { key, frame, content: <UnlockAnimation /> } };
    }
    case 'empty': {
      const frame = getEmptyFrame(theme, display);
      return { layer: { key, frame, content: null } };
    }
  }
};
