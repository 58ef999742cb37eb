import { ACCESSORIES, type Accessory } from '@/domain/triggers/accessory';

import { createAnswer, type SourceAdapter } from '../source-adapter';

/** By `AudioDeviceInfo` type. */
const AUDIO_ACCESSORIES: Record<number, Accessory> = {
  3: 'wiredHeadset', // TYPE_WIRED_HEADSET
  4: 'wiredHeadset', // TYPE_WIRED_HEADPHONES
  5: 'wiredHeadset', // TYPE_LINE_ANALOG
  7: 'bluetoothAudio', // TYPE_BLUETOOTH_SCO
  8: 'bluetoothAudio', // TYPE_BLUETOOTH_A2DP
  11: 'usbAudio', // TYPE_USB_DEVICE
  12: 'usbAudio', // TYPE_USB_ACCESSORY
  22: 'usbAudio', // TYPE_USB_HEADSET
  23: 'bluetoothAudio', // TYPE_HEARING_AID
  26: 'bluetoothAudio', // TYPE_BLE_HEADSET
  27: 'bluetoothAudio', // TYPE_BLE_SPEAKER
};

/** By `Intent` dock state. */
const DOCK_ACCESSORIES: Record<number, Accessory> = {
  1: 'deskDock', // EXTRA_DOCK_STATE_DESK
  2: 'carDock', // EXTRA_DOCK_STATE_CAR
  3: 'deskDock', // EXTRA_DOCK_STATE_LE_DESK
  4: 'deskDock', // EXTRA_DOCK_STATE_HE_DESK
};

export const accessoryAdapter: SourceAdapter<'accessory'> = {
  convertSnapshot({ audioDeviceTypes, dockState }) {
    const connected = audioDeviceTypes.map((deviceType) => AUDIO_ACCESSORIES[deviceType]);
    if (dockState !== null) connected.push(DOCK_ACCESSORIES[dockState]);
    return createAnswer({
      accessories: ACCESSORIES.filter((accessory) => connected.includes(accessory)),
    });
  },
};
