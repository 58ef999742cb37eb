import type { Frame, Page } from '@playwright/test';

import type { ManualSource } from '@/domain/activation-log';
import type { AppData } from '@/domain/app-data';
import type { SettingValues, SettingWrite } from '@/domain/settings/setting-values';
import type { Reading, SourceType } from '@/domain/triggers/source-state';
import type { LaunchOrigin } from '@/ports/app-window';

import type {} from '../../dev/browser-phone/browser-phone';
import type { DialogAnswers, DialogKind } from '../../dev/browser-phone/dialog-controller';
import { PHONE_STATE_KEY } from '../../dev/browser-phone/storage-keys';
import type { PhoneState } from '../../dev/fakes/phone-state';
import { type InitialStorage, setInitialStorage } from './initial-storage';
import { type ViewportName, VIEWPORTS } from './viewports';

export type OpenOptions = InitialStorage & {
  route?: string;
  viewport?: ViewportName;
  /** What opened the window; by default a link did. */
  origin?: LaunchOrigin;
};

/** Controls the fake phone under the app. Each action resolves once the engine is idle. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** The frame that runs the app: the embedded one on the simulator page, otherwise the page's. */
  getFrame(): Frame {
    const mainFrame = this.page.mainFrame();
    return mainFrame.childFrames()[0] ?? mainFrame;
  }

  async open({
    route = '/',
    viewport,
    origin,
    state,
    ...options
  }: OpenOptions = {}): Promise<void> {
    if (viewport) await this.setViewport(viewport);
    await setInitialStorage(this.page, {
      ...options,
      state: { launchOrigin: origin ?? null, ...state },
    });
    await this.page.goto(route);
    await this.waitUntilIdle();
  }

  /** Restarts the process. With `time`, the phone was off until then and no alarm fired. */
  async restart({
    route = '/',
    origin,
    time,
  }: Pick<OpenOptions, 'route' | 'origin' | 'time'> = {}): Promise<void> {
    await this.waitUntilIdle();
    await this.getFrame().evaluate(
      (changes) => {
        window.phone.engine.stop();
        window.phone.updateState(changes);
      },
      {
        isWindowInFront: true,
        ...(time && { clockOffsetMs: Date.parse(time), isAlarmArmed: false }),
      },
    );
    if (origin) await storeLaunchOrigin(this.getFrame(), origin);
    await this.page.goto(route);
    await this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    await this.page.waitForFunction(() => 'phone' in (window.frames[0] ?? window));
    await this.getFrame().evaluate(() => window.phone.engine.waitUntilIdle());
  }

  setViewport(name: ViewportName): Promise<void> {
    return this.page.setViewportSize(VIEWPORTS[name]);
  }

  /** Opens the running app's window again; null is a return from the recent apps. */
  launchFrom(origin: LaunchOrigin | null): Promise<void> {
    return this.getFrame().evaluate((origin) => window.phone.launchApp(origin), origin);
  }

  advanceClockBy(durationMs: number): Promise<void> {
    return this.getFrame().evaluate(
      (durationMs) =>
        window.phone.clock.advanceTo(window.phone.services.clock.getNowMs() + durationMs),
      durationMs,
    );
  }

  /** `time` is local, such as 2027-01-11T17:00. */
  advanceClockTo(time: string): Promise<void> {
    return this.getFrame().evaluate((atMs) => window.phone.clock.advanceTo(atMs), Date.parse(time));
  }

  /** A null `reading` is "no answer". */
  setReading<Type extends SourceType>(type: Type, reading: Reading<Type> | null): Promise<void> {
    const argument: { type: SourceType; reading: Reading<SourceType> | null } = { type, reading };
    return this.getFrame().evaluate(
      ({ type, reading }) => window.phone.setReading(type, reading),
      argument,
    );
  }

  changeState(changes: Partial<PhoneState>): Promise<void> {
    return this.getFrame().evaluate((changes) => window.phone.changeState(changes), changes);
  }

  activateProfile(profileId: string, source: ManualSource = 'manual'): Promise<void> {
    return this.getFrame().evaluate(
      ({ profileId, source }) => window.phone.engine.activateProfile(profileId, { source }),
      { profileId, source },
    );
  }

  /** The next dialog of this kind returns `answer` without being shown. */
  queueAnswer<Kind extends DialogKind>(kind: Kind, answer: DialogAnswers[Kind]): Promise<void> {
    const argument: { kind: DialogKind; answer: DialogAnswers[DialogKind] } = { kind, answer };
    return this.getFrame().evaluate(
      ({ kind, answer }) => window.phone.dialogs.queueAnswer(kind, answer),
      argument,
    );
  }

  async getState(): Promise<PhoneState> {
    await this.waitUntilIdle();
    return this.getFrame().evaluate(() => window.phone.getState());
  }

  async getDeviceValues(): Promise<SettingValues> {
    return (await this.getState()).deviceValues;
  }

  /** The successful device writes of the present process. */
  async getWrites(): Promise<SettingWrite[]> {
    await this.waitUntilIdle();
    return this.getFrame().evaluate(() => window.phone.writes);
  }

  async getData(): Promise<AppData> {
    await this.waitUntilIdle();
    return this.getFrame().evaluate(() => window.phone.engine.store.getSnapshot().context.data);
  }
}

/** Bypasses the running phone, whose launch listener would take `launchOrigin` at once. */
function storeLaunchOrigin(frame: Frame, launchOrigin: LaunchOrigin): Promise<void> {
  return frame.evaluate(
    ({ key, launchOrigin }) =>
      localStorage.setItem(key, JSON.stringify({ ...window.phone.getState(), launchOrigin })),
    { key: PHONE_STATE_KEY, launchOrigin },
  );
}
