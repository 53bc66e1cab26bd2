import { MESSAGE_EVENT } from '../../dev/builders/specificationEvents';
import { renderOverlay, type StartOptions } from '../../dev/testing';

export const renderMessage = async (options: StartOptions = {}) => {
  const app = await renderOverlay(options);
  await app.emitEvent(MESSAGE_EVENT);
  return app;
};
