/** `id` is a package name, a Bluetooth address or a calendar id. */
export type CatalogItem = { id: string; name: string };

/** What exists on this phone. A list is empty while its permission is denied. */
export interface DeviceCatalogs {
  listApps(): Promise<CatalogItem[]>;
  listBluetoothDevices(): Promise<CatalogItem[]>;
  listCalendars(): Promise<CatalogItem[]>;
  /** Resolves to null when `uri` is not a sound on this phone. */
  getSoundTitle(uri: string): Promise<string | null>;
  hasImage(uri: string): Promise<boolean>;
}
