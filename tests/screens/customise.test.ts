import {
  openScreen,
  pressControl,
  setSliderValue,
  typeText,
} from './screenInteractions';

test('Save stores the value of every control', async () => {
  const { device } = await openScreen('Customise');

  await pressControl('radio', 'Right');
  await setSliderValue('Width', 90);
  await setSliderValue('Height', 48);
  await setSliderValue('Vertical offset', 0);
  await pressControl('radio', 'Neon');
  await pressControl('radio', 'Fast');
  await pressControl('radio', 'Amber text');
  await pressControl('radio', 'Green glow');
  await pressControl('button', 'Save');

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    position: 'right',
    widthDp: 90,
    heightDp: 48,
    offsetDp: 0,
    theme: 'neon',
    animSpeed: 'fast',
    textColor: '#FFE2A8',
    glowColor: '#3DDC84',
  });
});

test('Save returns to Home without asking about unsaved changes', async () => {
  const { activity } = await openScreen('Customise');

  await pressControl('radio', 'Left');
  await pressControl('button', 'Save');

  expect(activity.getByRole('heading', { name: 'Lozenge' })).toBeVisible();
});

test('a colour typed with spaces, in lower case and without # is saved normalised', async () => {
  const { device } = await openScreen('Customise');

  typeText('Glow colour', ' 12ab45 ');
  await pressControl('button', 'Save');

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    glowColor: '#12AB45',
  });
});

test('choosing a swatch clears the error of an invalid colour', async () => {
  const { activity } = await openScreen('Customise');
  typeText('Text colour', 'white');
  expect(activity.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressControl('radio', 'White text');

  expect(activity.queryByRole('alert')).toBeNull();
  expect(activity.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Fit to camera sets the position, height and offset from the cutout', async () => {
  const { device } = await openScreen('Customise', {
    deviceState: {
      display: { cutout: { leftDp: 24, topDp: 10, widthDp: 28, heightDp: 28 } },
    },
    storedValues: {
      pill_settings: { position: 'right', heightDp: 28, offsetDp: 60 },
    },
  });

  await pressControl('button', 'Fit to camera');
  await pressControl('button', 'Save');

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    position: 'left',
    heightDp: 40,
    offsetDp: 4,
  });
});

test('a display without a cutout has no Fit to camera button', async () => {
  const { activity } = await openScreen('Customise', {
    deviceState: { display: { cutout: null } },
  });

  expect(activity.queryByRole('button', { name: 'Fit to camera' })).toBeNull();
});

test('a failed Save stays on the screen with its values and an error', async () => {
  const { activity, device } = await openScreen('Customise');
  device.storage.failWrites();

  await pressControl('radio', 'Left');
  await pressControl('button', 'Save');

  expect(activity.getByText('Could not save')).toBeVisible();
  expect(activity.getByRole('radio', { name: 'Left' })).toBeChecked();
});

describe('leaving', () => {
  const leaveWithChange = async () => {
    const renderedApp = await openScreen('Customise');
    await pressControl('radio', 'Left');
    await pressControl('button', 'Back');
    return renderedApp;
  };

  test('Cancel keeps the unsaved changes', async () => {
    const { activity } = await leaveWithChange();

    await pressControl('button', 'Cancel');

    expect(activity.getByRole('radio', { name: 'Left' })).toBeChecked();
  });

  test('Discard returns to Home and stores nothing', async () => {
    const { activity, device } = await leaveWithChange();

    await pressControl('button', 'Discard');

    expect(activity.getByRole('heading', { name: 'Lozenge' })).toBeVisible();
    expect(device.storage.getValue('pill_settings')).toBeUndefined();
  });

  test('a change that was reverted needs no confirmation', async () => {
    const { activity } = await openScreen('Customise');
    await pressControl('radio', 'Left');
    await pressControl('radio', 'Centre');

    await pressControl('button', 'Back');

    expect(activity.getByRole('heading', { name: 'Lozenge' })).toBeVisible();
  });
});
