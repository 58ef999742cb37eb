export interface Clock {
  getNowMs(): number;
}

/** Wakes the engine. The entry point routes each wake-up to the `Engine` method named here. */
export interface Scheduler {
  /** Replaces the one alarm, which calls `handleAlarm`; null cancels it. */
  setAlarm(atMs: number | null): Promise<void>;
  /** Returns the last value given to `setAlarm`, also after it fired and after a reboot. */
  getAlarmMs(): Promise<number | null>;
  /** Runs the foreground service and the 15-minute `runCheck` while `isRequired` is true. */
  setBackgroundRequired(isRequired: boolean): Promise<void>;
}
