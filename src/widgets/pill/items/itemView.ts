import type { TFunction } from 'i18next';
import type { ComponentType, ReactNode } from 'react';

import type { PillTheme } from '../theme/usePillTheme';

export type TextContext = { t: TFunction<'pill'>; nowMs: number };

export type ItemSummary = {
  title: string;
  body: string;
  /** Shown at the right of a hub row. */
  age?: string;
  /** Read by TalkBack only, for state that is shown without text. */
  status?: string;
};

export type CollapsedContent = {
  /** A pill with a title has the configured width; one without fits its content. */
  title?: string;
  snippet?: string;
  /** Drawn at the right end. */
  accessory: ReactNode;
  accessoryWidthDp: number;
};

export type CardProps<Item> = { item: Item; nowMs: number };

export type ItemIconProps<Item> = {
  item: Item;
  sizeDp: number;
  /** null where the icon does not tick. */
  nowMs: number | null;
};

/** How one item type looks, in every part of the overlay. */
export type ItemView<Item> = {
  ItemIcon: ComponentType<ItemIconProps<Item>>;
  Card: ComponentType<CardProps<Item>>;
  /** Stays in view while the card scrolls. */
  CardFooter?: ComponentType<CardProps<Item>>;
  getCaption(item: Item, context: TextContext): string;
  getSummary(item: Item, context: TextContext): ItemSummary;
  getCollapsedContent(
    item: Item,
    context: TextContext,
    theme: PillTheme,
  ): CollapsedContent;
  /** The view renders at whole seconds from this time. null while no time is changing. */
  getTickOriginMs?(item: Item): number | null;
};
