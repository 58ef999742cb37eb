import type { TriggerType } from '@/domain/triggers/trigger';

type TriggerTypeText = { label: string; description: string; icon: string };

/** `icon` is an Ionicons name. */
export const TRIGGER_TYPE_TEXTS = {
  time: { label: 'Time', description: 'Between two times on the days you choose', icon: 'time' },
  calendar: { label: 'Calendar', description: 'During entries in your calendar', icon: 'calendar' },
  battery: {
    label: 'Battery',
    description: 'At a battery level, or while charging',
    icon: 'battery-half',
  },
  call: {
    label: 'Call',
    description: 'While the phone rings, during a call or after a missed one',
    icon: 'call',
  },
  accessory: {
    label: 'Accessory',
    description: 'While headphones or a dock are connected',
    icon: 'headset',
  },
  wifi: { label: 'Wi-Fi', description: 'While connected to a network, or near one', icon: 'wifi' },
  screen: {
    label: 'Screen',
    description: 'While the screen is on, off or unlocked',
    icon: 'phone-portrait',
  },
  bluetooth: {
    label: 'Bluetooth',
    description: 'While your car, watch or another device is connected',
    icon: 'bluetooth',
  },
  sms: {
    label: 'Text message',
    description: 'For a while after an SMS arrives',
    icon: 'chatbubble',
  },
  notification: {
    label: 'Notification',
    description: 'While an app shows a notification',
    icon: 'notifications',
  },
  application: { label: 'App', description: 'While an app is open on the screen', icon: 'apps' },
  location: { label: 'Location', description: 'While you are at a place', icon: 'location' },
  orientation: {
    label: 'Orientation',
    description: 'While the phone lies face down, or in another position',
    icon: 'phone-landscape',
  },
  cell: {
    label: 'Mobile cell',
    description: 'Near a place, by its mobile masts',
    icon: 'cellular',
  },
  nfc: { label: 'NFC tag', description: 'After you hold the phone to a tag', icon: 'pricetag' },
  radio: {
    label: 'Radios',
    description: 'While a radio is on or off',
    icon: 'radio',
  },
  alarm: { label: 'Alarm clock', description: 'Before or after your next alarm', icon: 'alarm' },
} as const satisfies Record<TriggerType, TriggerTypeText>;
