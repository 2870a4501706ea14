export {expect} from '@playwright/test';
export {testLogins, testPassword} from '../../dev/data/testLogins';
export {getKosovoDate, getKosovoInstant} from '../../dev/data/time';
export type {Actor, Provider} from '../../dev/data/types';
export type {AppDriver} from './AppDriver';
export {captureScreen} from './captureScreen';
export {test, type HarnessOptions} from './fixtures';
export {
  callApi,
  listMail,
  runConsole,
  waitForCode,
  waitUntilSearchable,
} from './server';
