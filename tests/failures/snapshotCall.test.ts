import { advanceTime } from '../../dev/testing';
import { renderPill, SETTLE_MS } from '../support/renderPill';

test('a ringing call in a snapshot does not alert again', async () => {
  const pill = await renderPill();
  await pill.emitEvent({ event: 'call', state: 'ringing', name: 'Ben' });
  pill.device.setStatus({ isListenerConnected: false });
  await advanceTime(SETTLE_MS);

  expect(pill.getAlertCount()).toBe(1);
});
