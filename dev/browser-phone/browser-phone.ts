import type { SettingWrite } from '@/domain/settings/setting-values';
import type { LaunchOrigin } from '@/ports/app-window';
import type { KeyValueStorage } from '@/ports/key-value-storage';

import { createFakePhone, type FakePhone } from '../fakes/fake-phone';
import type { PhoneState } from '../fakes/phone-state';
import { createSamplePhoneState } from '../sample-phone';
import { createDialogController, type DialogController } from './dialog-controller';
import { createDialogServices } from './dialog-services';
import { createFailingStorage } from './failing-storage';
import { getBaseMs, type PhoneClock, startPhoneClock } from './phone-clock';
import { connectRadioFeedback } from './radio-feedback';
import { PHONE_STATE_KEY } from './storage-keys';

/** Dispatched on the embedding window once `window.phone` is set. */
export const PHONE_READY_EVENT = 'phoneready';

/** A fake phone whose state outlives the page, so that a reload is a process restart. */
export type BrowserPhone = FakePhone & {
  clock: PhoneClock;
  dialogs: DialogController;
  /** The owner changes a value in the system's settings. */
  setDeviceValue: (write: SettingWrite) => Promise<void>;
  /** Brings the window to the front; a null `origin` is a return from the recent apps. */
  launchApp: (origin: LaunchOrigin | null) => Promise<void>;
};

declare global {
  interface Window {
    /** Set by the dev entry point, for the simulator page and the browser tests. */
    phone: BrowserPhone;
  }
}

async function loadPhoneState(storage: KeyValueStorage): Promise<Partial<PhoneState>> {
  const text = await storage.getItem(PHONE_STATE_KEY);
  if (text !== null) return JSON.parse(text) as Partial<PhoneState>;
  return createSamplePhoneState(Date.now(), { isClockRunning: true, clockOffsetMs: 0 });
}

export async function createBrowserPhone(storage: KeyValueStorage): Promise<BrowserPhone> {
  const dialogs = createDialogController();
  const phone: FakePhone = createFakePhone({
    state: await loadPhoneState(storage),
    getBaseMs: () => getBaseMs(phone.getState()),
    services: {
      ...createDialogServices(dialogs, () => phone),
      storage: createFailingStorage(storage, () => phone.getState().storageFailure),
    },
  });
  phone.subscribe(() => void storage.setItem(PHONE_STATE_KEY, JSON.stringify(phone.getState())));
  connectRadioFeedback(phone);

  const setDeviceValue = ({ key, value }: SettingWrite): Promise<void> =>
    phone.changeState({ deviceValues: { ...phone.getState().deviceValues, [key]: value } });

  async function launchApp(launchOrigin: LaunchOrigin | null): Promise<void> {
    phone.updateState({ launchOrigin, isWindowInFront: true });
    await phone.engine.runCheck();
  }

  return Object.assign(phone, {
    clock: startPhoneClock(phone),
    dialogs,
    setDeviceValue,
    launchApp,
  });
}
