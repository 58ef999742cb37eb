import * as z from 'zod';

import {
  appIdSchema,
  createIntegerSchema,
  percentSchema,
  ssidSchema,
  uriSchema,
} from '../common-schemas';

export const RINGER_MODES = ['ring', 'vibrate', 'silent', 'dnd'] as const;
export const NETWORK_TYPES = ['2g', '3g', '4g', '5g', 'auto'] as const;
export const VOLUME_STREAMS = ['ring', 'notification', 'media', 'alarm', 'call', 'system'] as const;

export type RingerMode = (typeof RINGER_MODES)[number];
export type NetworkType = (typeof NETWORK_TYPES)[number];
export type VolumeStream = (typeof VOLUME_STREAMS)[number];

/** The value of a sound setting that plays nothing. */
export const SILENT_SOUND_URI = '';

const soundUriSchema = z.union([z.literal(SILENT_SOUND_URI), uriSchema]);

/** Every setting except the volumes, which a profile nests and a layer stores as flat keys. */
export const scalarSettingSchemas = {
  ringerMode: z.enum(RINGER_MODES),
  speakerphone: z.boolean(),
  ringtoneUri: soundUriSchema,
  notificationSoundUri: soundUriSchema,
  alarmSoundUri: soundUriSchema,
  airplane: z.boolean(),
  autoSync: z.boolean(),
  mobileData: z.boolean(),
  networkType: z.enum(NETWORK_TYPES),
  wifi: z.boolean(),
  bluetooth: z.boolean(),
  gps: z.boolean(),
  nfc: z.boolean(),
  screenTimeoutSec: createIntegerSchema(15, 1800),
  brightness: z.union([percentSchema, z.literal('auto')], {
    error: 'Choose automatic or a level from 0 to 100',
  }),
  autoRotate: z.boolean(),
  launchAppId: appIdSchema,
  wallpaperUri: uriSchema,
  lockscreen: z.boolean(),
  hotspot: z.boolean(),
  lockDevice: z.boolean(),
  connectSsid: ssidSchema,
};

/** A missing value means "No change". */
export const profileSettingsSchema = z
  .strictObject({
    ...scalarSettingSchemas,
    volumes: z.partialRecord(z.enum(VOLUME_STREAMS), percentSchema),
  })
  .partial();

export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
