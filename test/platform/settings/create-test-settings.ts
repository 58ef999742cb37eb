import { createDeviceSettings } from '@/platform/settings/device-settings';

import { createFakeSettingsModule, type PhoneOptions } from './fake-settings-module';

export function createTestSettings(options?: PhoneOptions) {
  const { phone, native } = createFakeSettingsModule(options);
  return { phone, native, settings: createDeviceSettings(native) };
}
