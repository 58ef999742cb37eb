import type { ManualSource } from '../activation-log';
import type { AppData } from '../app-data';

/** What an evaluation does besides bringing the events up to date. */
export type Command =
  | { type: 'check' }
  /** `editedData` differs from the present data in the setup or the app settings only. */
  | { type: 'edit'; editedData: AppData }
  | { type: 'activate'; profileId: string; source: ManualSource; untilMs?: number }
  | { type: 'resume' };
