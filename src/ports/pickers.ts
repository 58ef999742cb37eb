export type SoundKind = 'ringtone' | 'notification' | 'alarm';

export type PickedContact = { name: string; phoneNumber: string };

/** Android's own dialogs. Each resolves to null when the owner cancels. */
export interface Pickers {
  /** Times are HH:MM. */
  pickTime(initialTime: string): Promise<string | null>;
  /** Resolves to `SILENT_SOUND_URI` when the owner picks "None". */
  pickSound(kind: SoundKind, currentUri: string | null): Promise<string | null>;
  pickContact(): Promise<PickedContact | null>;
  /** Resolves to the URI of a copy in app storage. */
  pickImage(): Promise<string | null>;
  /** Resolves to the id of the next scanned tag, or to null once `signal` aborts. */
  scanNfcTag(signal: AbortSignal): Promise<string | null>;
}
