import type { AppInstance } from '../../src/app/createApp';
import type { FakeDevice } from '../fakes';

export type PanelContext = { device: FakeDevice; store: AppInstance['store'] };

export type ButtonControl = {
  label: string;
  onClick(context: PanelContext): void;
};

export type ToggleControl = {
  label: string;
  /** Omitted when only the panel changes the value. */
  isChecked?(device: FakeDevice): boolean;
  onChange(device: FakeDevice, isChecked: boolean): void;
};

/**
 * Browser tests match names by substring, so no title or label contains Reply, Send, Answer,
 * Decline, Play, Pause, Stop, Save, Start or Open hub, in any letter case.
 */
export type ControlGroup = {
  title: string;
  buttons?: ButtonControl[];
  toggles?: ToggleControl[];
};
