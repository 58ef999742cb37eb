import type { ShizukuState } from '@/ports/permissions';

import type {
  IntentDescription,
  SettingsModule,
} from '../../../modules/attune-device/src/settings-module';

const MANAGER_PACKAGE = 'moe.shizuku.privileged.api';

const INSTALL_INTENTS: IntentDescription[] = [
  { action: 'android.intent.action.VIEW', data: `market://details?id=${MANAGER_PACKAGE}` },
  { action: 'android.intent.action.VIEW', data: 'https://shizuku.rikka.app/download/' },
];

export async function getShizukuState(native: SettingsModule): Promise<ShizukuState> {
  const { isInstalled, isRunning, isGranted } = await native.getShizukuStatus();
  // Sui provides the same service with no manager app, so `isRunning` is tested first.
  if (isRunning) return isGranted ? 'ready' : 'denied';
  return isInstalled ? 'notRunning' : 'notInstalled';
}

export async function isShizukuReady(native: SettingsModule): Promise<boolean> {
  return (await getShizukuState(native)) === 'ready';
}

/** Takes the next step towards `ready`: install, start or authorize. */
export async function requestShizuku(native: SettingsModule): Promise<void> {
  const { isInstalled, isRunning, isGranted, isPermanentlyDenied } =
    await native.getShizukuStatus();
  if (isGranted) return;
  if (isRunning && !isPermanentlyDenied) return native.requestShizukuPermission();
  const intents = isInstalled ? [{ packageName: MANAGER_PACKAGE }] : INSTALL_INTENTS;
  return native.openSystemScreen(JSON.stringify(intents));
}
