import { SILENT_SOUND_URI } from '@/domain/settings/profile-settings';
import type { Pickers } from '@/ports/pickers';

import type { SettingsModule } from '../../../modules/attune-device/src/settings-module';

export function createPickers(native: SettingsModule): Pickers {
  return {
    async pickTime(initialTime) {
      const [hour = 0, minute = 0] = initialTime.split(':').map(Number);
      const time = await native.pickTime(hour, minute);
      if (!time) return null;
      return [time.hour, time.minute].map((part) => String(part).padStart(2, '0')).join(':');
    },

    async pickSound(kind, currentUri) {
      const sound = await native.pickSound(
        kind,
        currentUri === SILENT_SOUND_URI ? null : currentUri,
      );
      return sound && (sound.uri ?? SILENT_SOUND_URI);
    },

    async pickContact() {
      const contact = await native.pickContact();
      if (!contact?.phoneNumber) return null;
      return { name: contact.name || contact.phoneNumber, phoneNumber: contact.phoneNumber };
    },

    pickImage: () => native.pickImage(),

    async scanNfcTag(signal) {
      if (signal.aborted) return null;
      const cancelScan = (): void => void native.cancelNfcScan();
      signal.addEventListener('abort', cancelScan);
      try {
        return await native.scanNfcTag();
      } finally {
        signal.removeEventListener('abort', cancelScan);
      }
    },
  };
}
