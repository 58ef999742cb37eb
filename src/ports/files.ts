export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

/** Files that the owner chooses through system dialogs. */
export interface Files {
  /** Resolves to false when the owner cancels. */
  saveFile(name: string, text: string): Promise<boolean>;
  shareFile(name: string, text: string): Promise<void>;
  /** Resolves to null when the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The private directory that holds automatic backups. */
export interface BackupDirectory {
  listNames(): Promise<string[]>;
  readFile(name: string): Promise<string>;
  writeFile(name: string, text: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}
