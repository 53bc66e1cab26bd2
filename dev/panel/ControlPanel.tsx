import { type ReactElement, useSyncExternalStore } from 'react';

import type { FakeDevice } from '../fakes';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { BATTERY_CONTROLS } from './batteryControls';
import { CALL_CONTROLS } from './callControls';
import type { PanelContext, ToggleControl } from './controlTypes';
import { DEVICE_CONTROLS } from './deviceControls';
import { LIVE_ACTIVITY_CONTROLS } from './liveActivityControls';
import { MEDIA_CONTROLS } from './mediaControls';
import { MESSAGE_CONTROLS } from './messageControls';
import { SERVICE_CONTROLS } from './serviceControls';
import { STORE_CONTROLS } from './storeControls';

type ToggleProps = { device: FakeDevice; control: ToggleControl };

const GROUPS = [
  MESSAGE_CONTROLS,
  MEDIA_CONTROLS,
  CALL_CONTROLS,
  BATTERY_CONTROLS,
  LIVE_ACTIVITY_CONTROLS,
  STORE_CONTROLS,
  SERVICE_CONTROLS,
  DEVICE_CONTROLS,
];

const Toggle = ({ device, control }: ToggleProps): ReactElement => {
  const isChecked = useSyncExternalStore(device.subscribeToChanges, () =>
    control.isChecked?.(device),
  );

  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => control.onChange(device, event.target.checked)}
      />
      {control.label}
    </label>
  );
};

export const ControlPanel = ({ device, store }: PanelContext): ReactElement => (
  <aside className="panel" data-testid="control-panel">
    {GROUPS.map(({ title, buttons, toggles }) => (
      <fieldset key={title}>
        <legend>{title}</legend>
        {buttons?.map(({ label, onClick }) => (
          <button
            key={label}
            type="button"
            onClick={() => onClick({ device, store })}
          >
            {label}
          </button>
        ))}
        {toggles?.map(control => (
          <Toggle key={control.label} device={device} control={control} />
        ))}
      </fieldset>
    ))}
    <fieldset>
      <legend>Scenario</legend>
      {SCENARIO_NAMES.map(name => (
        <a key={name} href={`?scenario=${name}`}>
          {name}
        </a>
      ))}
    </fieldset>
  </aside>
);
