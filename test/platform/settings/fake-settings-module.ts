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
  const runChange = (change: () => unknown) => Promise.resolve(void change());
  const runChangeIf = (isAccepted: boolean, change: () => unknown) => {
    if (isAccepted) change();
    return Promise.resolve(isAccepted);
  };

  const native: SettingsModule = {
    ...createFakeAudio(phone.audio, apiLevel),
    getDeviceInfo: () => ({ apiLevel, packageName: 'app.attune.profiles', hardware }),
    sleep: (durationMs) => runChange(() => (phone.elapsedMs += durationMs)),
    getSavedLevel: (name) => Promise.resolve(phone.savedLevels.get(name) ?? null),
    saveLevel: (name, level) => runChange(() => phone.savedLevels.set(name, level)),
    getDefaultSound: (type) => Promise.resolve(phone.sounds[type] ?? null),
    setDefaultSound: (type, uri) => runChange(() => (phone.sounds[type] = uri)),
    isSpeakerphoneEnabled: () => Promise.resolve(phone.isSpeakerphoneEnabled),
    setSpeakerphoneEnabled: (isOn) => runChange(() => (phone.isSpeakerphoneEnabled = isOn)),
    getRadioStates: () => Promise.resolve(phone.radios),
    setWifiEnabled: (isOn) => runChangeIf(apiLevel < 29, () => (phone.radios.wifi = isOn)),
    setBluetoothEnabled: (isOn) =>
      runChangeIf(apiLevel < 33, () => (phone.radios.bluetooth = isOn)),
    getTetheredInterfaces: () => Promise.resolve(phone.tetheredInterfaces),
    getConnectedSsid: () => Promise.resolve(phone.connectedSsid),
    connectToSavedNetwork: (ssid) =>
      runChangeIf(['"Home"', '"Office"'].includes(ssid), () => (phone.connectedSsid = ssid)),
    getDataSlotIndex: () => Promise.resolve(1),
    isAutoSyncEnabled: () => Promise.resolve(phone.isAutoSyncEnabled),
    setAutoSyncEnabled: (isOn) => runChange(() => (phone.isAutoSyncEnabled = isOn)),
    getSystemSetting: (name) => Promise.resolve(phone.system[name]),
    setSystemSetting: (name, value) => runChange(() => (phone.system[name] = value)),
    getMaxBrightness: () => Promise.resolve(phone.maxBrightness),
    isWallpaperAllowed: () => Promise.resolve(true),
    setWallpaper: (uri) => runChangeIf(true, () => (phone.wallpaperUri = uri)),
    getLockscreenState: () => Promise.resolve(phone.lockscreen),
    setLockscreenEnabled: (isOn) => runChange(() => (phone.lockscreen.isEnabled = isOn)),
    lockDevice: () => runChange(() => (phone.isLocked = true)),
    launchApp: (appId) =>
      runChangeIf(appId === 'com.example.maps', () => (phone.launchedApp = appId)),
    hasSpecialAccess: () => Promise.resolve(phone.isGranted),
    getRuntimePermissions: () => Promise.resolve({ granted: phone.isGranted, canAskAgain: true }),
    requestRuntimePermissions: () =>
      Promise.resolve({ granted: phone.isGranted, canAskAgain: true }),
    openSystemScreen: (json) =>
      runChange(() => phone.openedScreens.push(JSON.parse(json) as IntentDescription[])),
    openDeviceAdminScreen: () => Promise.resolve(undefined),
    getShizukuStatus: () => Promise.resolve(phone.shizuku),
    requestShizukuPermission: () => runChange(() => (phone.shizuku.isGranted = true)),
    runShellCommand(argv) {
      phone.commands.push(argv);
      return Promise.resolve(phone.shizuku.isGranted ? runFakeCommand(phone, argv) : null);
    },
    pickTime: () => Promise.resolve(null),
    pickSound: () => Promise.resolve(null),
    pickContact: () => Promise.resolve(null),
    pickImage: () => Promise.resolve(null),
    scanNfcTag: () => Promise.resolve(null),
    cancelNfcScan: () => Promise.resolve(undefined),
    saveDocument: () => Promise.resolve(false),
    listApps: () => Promise.resolve([]),
    listBluetoothDevices: () => Promise.resolve([]),
    listCalendars: () => Promise.resolve([]),
    getSoundTitle: () => Promise.resolve(null),
    hasImage: () => Promise.resolve(false),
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
