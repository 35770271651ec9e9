export * from './fixtures';
export { NEVER, refusal, reply, SERVER_ERROR } from './fixtureServer';
export { openApp, openTab, pass, press, settle, stored } from './openApp';
