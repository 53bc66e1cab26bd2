import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { type PanGesture, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { flushEvents } from './clock';

type Element = ReturnType<typeof screen.getByRole>;
type PanValues = { translationX?: number; translationY?: number; x?: number };

export const CARD_HEIGHT_DP = 200;
const SLIDER_WIDTH_DP = 300;
const SWIPE_DISTANCE_DP = 150;

const reportLayout = (element: Element, width: number, height: number): void =>
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });

/** Jest has no layout engine, so this reports a height for the open card, if there is one. */
export const measureCard = async (): Promise<void> => {
  await flushEvents();
  const card = screen.queryByTestId('pill-card');
  if (card) {
    reportLayout(card, card.props.style.width, CARD_HEIGHT_DP);
    await flushEvents();
  }
};

export const getPillButton = (): Element =>
  within(screen.getByTestId('pill')).getByRole('button');

export const expandPill = async (): Promise<void> => {
  fireEvent.press(getPillButton());
  await measureCard();
};

/** Presses a button of the overlay. */
export const pressButton = async (name: string | RegExp): Promise<void> => {
  fireEvent.press(
    within(screen.getByTestId('overlay-window')).getByRole('button', { name }),
  );
  await measureCard();
};

/** With a long press on the collapsed pill, or with the "Open hub" button. */
export const openHub = async (): Promise<void> => {
  if (screen.queryByRole('button', { name: 'Open hub' })) {
    await pressButton('Open hub');
  } else {
    fireEvent(getPillButton(), 'longPress');
    await measureCard();
  }
};

export const typeReply = async (text: string): Promise<void> => {
  const input = screen.getByPlaceholderText('Reply');
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await flushEvents();
};

export const performAccessibilityAction = async (
  element: Element,
  actionName: string,
): Promise<void> => {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await measureCard();
};

const performPan = async (testId: string, values: PanValues): Promise<void> => {
  const origin = {
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  await act(async () =>
    fireGestureHandler<PanGesture>(getByGestureTestId(testId), [
      { ...origin, state: State.BEGAN },
      { ...origin, state: State.ACTIVE },
      { ...origin, ...values, state: State.ACTIVE },
      { ...origin, ...values, state: State.END },
    ]),
  );
  await flushEvents();
};

export const swipePill = (direction: 'sideways' | 'down'): Promise<void> =>
  performPan('pill-swipe', {
    [direction === 'down' ? 'translationY' : 'translationX']: SWIPE_DISTANCE_DP,
  });

/** itemId is a notification key, or a constant such as `music` or `timer`. */
export const swipeHubRow = (itemId: string): Promise<void> =>
  performPan(`row-${itemId}`, { translationX: SWIPE_DISTANCE_DP });

/** fraction is 0 to 1 of the slider's width. */
export const dragSlider = (name: string, fraction: number): Promise<void> => {
  reportLayout(screen.getByRole('slider', { name }), SLIDER_WIDTH_DP, 48);
  return performPan(`slider-${name}`, { x: fraction * SLIDER_WIDTH_DP });
};

/** The accessible name of each hub row, from the top. */
export const getHubLabels = (): string[] =>
  screen
    .queryAllByTestId('hub-item')
    .map(
      row => within(row).getAllByRole('button')[0]?.props.accessibilityLabel,
    );
