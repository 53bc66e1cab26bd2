import { fireEvent, screen, within } from '@testing-library/react-native';

import type { FakeDevice } from '../../dev/fakes';
import { flushEvents, type StartOptions } from '../../dev/testing';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import type { RawServiceStatus } from '../../src/shared/native/NativeServiceStatus';

type HomeLinkName = 'Customise' | 'Apps' | 'Timer' | 'Shortcuts' | 'Settings';

const getActivity = (): RenderedApp['activity'] =>
  within(screen.getByTestId('activity'));

export const pressControl = async (
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> => {
  fireEvent.press(getActivity().getByRole(role, { name }));
  await flushEvents();
};

export const typeText = (label: string, text: string): void =>
  fireEvent.changeText(getActivity().getByLabelText(label), text);

export const setSliderValue = async (
  name: string,
  value: number,
): Promise<void> => {
  fireEvent(getActivity().getByRole('slider', { name }), 'valueChange', value);
  await flushEvents();
};

export const setServiceStatus = async (
  device: FakeDevice,
  changes: Partial<RawServiceStatus>,
): Promise<void> => {
  device.setStatus(changes);
  await flushEvents();
};

/** Starts the app on Home and follows one of its links. */
export const openScreen = async (
  linkName: HomeLinkName,
  options?: StartOptions,
): Promise<RenderedApp> => {
  const renderedApp = await renderApp(options);
  await pressControl('button', linkName);
  return renderedApp;
};
