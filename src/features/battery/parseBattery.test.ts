import { BatteryStatus, buildBattery } from '../../../dev/builders';
import { parseBattery } from './parseBattery';

test.each([
  [
    '7.5 W advertised',
    { maxChargingMicroamps: 1.5e6, maxChargingMicrovolts: 5e6 },
    false,
  ],
  [
    '18 W advertised',
    { maxChargingMicroamps: 2e6, maxChargingMicrovolts: 9e6 },
    true,
  ],
  ['3 A advertised without a voltage', { maxChargingMicroamps: 3e6 }, true],
  [
    '5 W advertised and 12 W measured',
    { maxChargingMicroamps: 1e6, currentNow: 3e6 },
    false,
  ],
  ['12 W measured in µA', { currentNow: 3e6 }, true],
  ['12 W measured in negative mA', { currentNow: -3000 }, true],
  ['4 W measured', { currentNow: 1e6 }, false],
  ['no measurement', {}, false],
])('fast is derived from %s', (_name, fields, expected) => {
  const raw = buildBattery({
    status: BatteryStatus.CHARGING,
    isPlugged: true,
    voltageMillivolts: 4000,
    ...fields,
  });

  expect(parseBattery(raw).fast).toBe(expected);
});

test('a high discharge current is not fast charging', () => {
  expect(parseBattery(buildBattery({ currentNow: -3e6 })).fast).toBe(false);
});

test('a full battery counts as charging only while plugged in', () => {
  const isCharging = (isPlugged: boolean) =>
    parseBattery(buildBattery({ status: BatteryStatus.FULL, isPlugged }))
      .charging;

  expect([isCharging(true), isCharging(false)]).toEqual([true, false]);
});

test('level is a percentage of scale', () => {
  expect(parseBattery(buildBattery({ level: 128, scale: 255 })).level).toBe(50);
});
