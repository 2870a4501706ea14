import type {StandInControls} from '../standIns/controls';

/** The `localStorage` key under which the simulated phone survives a reload. */
export const standInStateKey = 'vizita.standIns';

declare global {
  interface Window {
    /** Set by the app's page, for the side panel and for Playwright. */
    standIns: StandInControls;
  }
}
