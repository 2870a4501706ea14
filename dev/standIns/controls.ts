import type {NotificationData, Unsubscribe} from '../../src/device/types';
import {defaultStandInState, type StandInState} from './state';

/** The side of the simulated phone that a test or the preview's panel operates. */
export class StandInControls {
  private state: StandInState;
  private readonly stateListeners = new Set<() => void>();
  private readonly tapListeners = new Set<(data: NotificationData) => void>();

  constructor(initialState: Partial<StandInState>) {
    this.state = {...defaultStandInState, ...initialState};
  }

  getState = (): StandInState => this.state;

  setState = (changes: Partial<StandInState>): void => {
    this.state = {...this.state, ...changes};
    this.stateListeners.forEach(listener => listener());
  };

  subscribe = (listener: () => void): Unsubscribe => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  tapNotification = (data: NotificationData): void => {
    this.tapListeners.forEach(listener => listener(data));
  };

  addTapListener = (
    listener: (data: NotificationData) => void,
  ): Unsubscribe => {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  };
}
