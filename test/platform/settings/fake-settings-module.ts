import type {
  Hardware,
  IntentDescription,
  RadioName,
  SettingsModule,
} from '../../../modules/attune-device/src/settings-module';
import { createAudioState, createFakeAudio } from './fake-audio';
import { runFakeCommand } from './fake-shell';

export type PhoneOptions = { apiLevel?: number; isGranted?: boolean; hardware?: Hardware[] };

function createPhoneState(isGranted: boolean) {
  return {
    isGranted,
    shizuku: {
      isInstalled: isGranted,
      isRunning: isGranted,
      isGranted,
      isPermanentlyDenied: false,
    },
    audio: createAudioState(),
    sounds: {
      ringtone: 'content://media/internal/audio/media/1',
      notification: 'content://media/internal/audio/media/2',
      alarm: 'content://media/internal/audio/media/3',
    } as Record<string, string | null>,
    isSpeakerphoneEnabled: false,
    radios: {
      airplane: false,
      wifi: false,
      bluetooth: false,
      mobileData: false,
      gps: false,
      nfc: false,
    } as Partial<Record<RadioName, boolean>>,
    networkMask: '11011111101111111111',
    tetheredInterfaces: [] as string[] | null,
    connectedSsid: '"Home"',
    isAutoSyncEnabled: false,
    system: {
      screen_off_timeout: 30_000,
      screen_brightness: 200,
      screen_brightness_mode: 0,
      accelerometer_rotation: 0,
    },
    maxBrightness: 255,
    wallpaperUri: null as string | null,
    lockscreen: { isSecure: false, isEnabled: true },
    isLocked: false,
    launchedApp: null as string | null,
    savedLevels: new Map<string, number>(),
    commands: [] as string[][],
    openedScreens: [] as IntentDescription[][],
    elapsedMs: 0,
  };
}

/** A phone with every kind of hardware, on which all access is granted or all is denied. */
export function createFakeSettingsModule({
  apiLevel = 36,
  isGranted = true,
  hardware = ['wifi', 'bluetooth', 'telephony', 'location', 'nfc'],
}: PhoneOptions = {}) {
  const phone = createPhoneState(isGranted);
  const listeners = new Set<() => void>();
  const resolve = <Value>(value: Value) => Promise.resolve(value);
  const runChange = (change: () => unknown) => Promise.resolve(void change());
  const runChangeIf = (isAccepted: boolean, change: () => unknown) => {
    if (isAccepted) change();
    return resolve(isAccepted);
  };

  const native: SettingsModule = {
    ...createFakeAudio(phone.audio, apiLevel),
    getDeviceInfo: () => ({ apiLevel, packageName: 'app.attune.profiles', hardware }),
    sleep: (durationMs) => runChange(() => (phone.elapsedMs += durationMs)),
    getSavedLevel: (name) => resolve(phone.savedLevels.get(name) ?? null),
    saveLevel: (name, level) => runChange(() => phone.savedLevels.set(name, level)),
    getDefaultSound: (type) => resolve(phone.sounds[type] ?? null),
    setDefaultSound: (type, uri) => runChange(() => (phone.sounds[type] = uri)),
    isSpeakerphoneEnabled: () => resolve(phone.isSpeakerphoneEnabled),
    setSpeakerphoneEnabled: (isOn) => runChange(() => (phone.isSpeakerphoneEnabled = isOn)),
    getRadioStates: () => resolve(phone.radios),
    setWifiEnabled: (isOn) => runChangeIf(apiLevel < 29, () => (phone.radios.wifi = isOn)),
    setBluetoothEnabled: (isOn) =>
      runChangeIf(apiLevel < 33, () => (phone.radios.bluetooth = isOn)),
    getTetheredInterfaces: () => resolve(phone.tetheredInterfaces),
    getConnectedSsid: () => resolve(phone.connectedSsid),
    connectToSavedNetwork: (ssid) =>
      runChangeIf(['"Home"', '"Office"'].includes(ssid), () => (phone.connectedSsid = ssid)),
    getDataSlotIndex: () => resolve(1),
    isAutoSyncEnabled: () => resolve(phone.isAutoSyncEnabled),
    setAutoSyncEnabled: (isOn) => runChange(() => (phone.isAutoSyncEnabled = isOn)),
    getSystemSetting: (name) => resolve(phone.system[name]),
    setSystemSetting: (name, value) => runChange(() => (phone.system[name] = value)),
    getMaxBrightness: () => resolve(phone.maxBrightness),
    isWallpaperAllowed: () => resolve(true),
    setWallpaper: (uri) => runChangeIf(true, () => (phone.wallpaperUri = uri)),
    getLockscreenState: () => resolve(phone.lockscreen),
    setLockscreenEnabled: (isOn) => runChange(() => (phone.lockscreen.isEnabled = isOn)),
    lockDevice: () => runChange(() => (phone.isLocked = true)),
    launchApp: (appId) =>
      runChangeIf(appId === 'com.example.maps', () => (phone.launchedApp = appId)),
    hasSpecialAccess: () => resolve(phone.isGranted),
    getRuntimePermissions: () => resolve({ granted: phone.isGranted, canAskAgain: true }),
    requestRuntimePermissions: () => resolve({ granted: phone.isGranted, canAskAgain: true }),
    openSystemScreen: (json) =>
      runChange(() => phone.openedScreens.push(JSON.parse(json) as IntentDescription[])),
    openDeviceAdminScreen: () => resolve(undefined),
    getShizukuStatus: () => resolve(phone.shizuku),
    requestShizukuPermission: () => runChange(() => (phone.shizuku.isGranted = true)),
    runShellCommand(argv) {
      phone.commands.push(argv);
      return resolve(phone.shizuku.isGranted ? runFakeCommand(phone, argv) : null);
    },
    pickTime: () => resolve(null),
    pickSound: () => resolve(null),
    pickContact: () => resolve(null),
    pickImage: () => resolve(null),
    scanNfcTag: () => resolve(null),
    cancelNfcScan: () => resolve(undefined),
    saveDocument: () => resolve(false),
    listApps: () => resolve([]),
    listBluetoothDevices: () => resolve([]),
    listCalendars: () => resolve([]),
    getSoundTitle: () => resolve(null),
    hasImage: () => resolve(false),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };

  return {
    phone,
    native,
    emitPermissionsChange: () => listeners.forEach((listener) => listener()),
  };
}
