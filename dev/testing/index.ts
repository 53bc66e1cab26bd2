// renderApp is not exported here: importing it loads every screen and the navigator.
export { advanceTime, flushEvents } from './clock';
export { getCallArguments } from './getCallArguments';
export * from './pillInteractions';
export { renderOverlay } from './renderOverlay';
export { startApp, type StartedApp, type StartOptions } from './startApp';
