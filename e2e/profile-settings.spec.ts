import type { Page } from '@playwright/test';

import { SETTING_KEYS, type SettingKey, type SettingValue } from '@/domain/settings/setting-values';
import { getSettingLabel } from '@/text/setting-text';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import {
  chooseMode,
  chooseOption,
  expandGroup,
  getFormRow,
  pressSave,
} from './support/form-actions';

const SOUND_URI = 'content://media/internal/audio/media/3';
const IMAGE_URI = 'file:///wallpapers/coast.jpg';

type Input = (page: Page, label: string, app: AppDriver) => Promise<void>;
type SettingCase = [group: string, input: Input, expectedValue: SettingValue];

const selectMode =
  (option: string): Input =>
  (page, label) =>
    chooseMode(page, label, option);

const selectOption =
  (option: string): Input =>
  (page, label) =>
    chooseOption(page, label, option);

const answerDialog =
  (kind: 'pickSound' | 'pickImage', uri: string): Input =>
  async (page, label, app) => {
    await app.queueAnswer(kind, uri);
    await getFormRow(page, label).click();
    await page.getByRole('button', { name: `Clear ${label}` }).waitFor();
  };

const dragToMaximum: Input = async (page, label) => {
  await getFormRow(page, label).click();
  const slider = page.getByRole('slider', { name: label });
  await slider.hover();
  const box = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width + 10, box.y + box.height / 2, { steps: 5 });
  await page.mouse.up();
};

const CASES: Record<SettingKey, SettingCase> = {
  ringerMode: ['Sound', selectMode('Vibrate'), 'vibrate'],
  'volumes.ring': ['Sound', dragToMaximum, 100],
  'volumes.notification': ['Sound', dragToMaximum, 100],
  'volumes.media': ['Sound', dragToMaximum, 100],
  'volumes.alarm': ['Sound', dragToMaximum, 100],
  'volumes.call': ['Sound', dragToMaximum, 100],
  'volumes.system': ['Sound', dragToMaximum, 100],
  speakerphone: ['Sound', selectOption('On'), true],
  ringtoneUri: ['Sound', answerDialog('pickSound', SOUND_URI), SOUND_URI],
  notificationSoundUri: ['Sound', answerDialog('pickSound', SOUND_URI), SOUND_URI],
  alarmSoundUri: ['Sound', answerDialog('pickSound', SOUND_URI), SOUND_URI],
  wifi: ['Radios', selectOption('Off'), false],
  bluetooth: ['Radios', selectOption('Off'), false],
  mobileData: ['Radios', selectOption('Off'), false],
  airplane: ['Radios', selectOption('On'), true],
  gps: ['Radios', selectOption('Off'), false],
  nfc: ['Radios', selectOption('Off'), false],
  hotspot: ['Radios', selectOption('On'), true],
  autoSync: ['Radios', selectOption('Off'), false],
  networkType: ['Radios', selectMode('Up to 4G'), '4g'],
  connectSsid: ['Radios', selectOption('Cafe'), 'Cafe'],
  brightness: ['Display', dragToMaximum, 100],
  screenTimeoutSec: ['Display', selectOption('5 min'), 300],
  autoRotate: ['Display', selectOption('Off'), false],
  lockscreen: ['Lock', selectOption('Off'), false],
  lockDevice: ['Lock', selectOption('Lock'), true],
  launchAppId: ['Apps & wallpaper', selectOption('Maps'), 'com.android.maps'],
  wallpaperUri: ['Apps & wallpaper', answerDialog('pickImage', IMAGE_URI), IMAGE_URI],
};

for (const key of SETTING_KEYS) {
  const [group, enterValue, expectedValue] = CASES[key];

  test(`${key} set in the form is written to the device`, async ({ page, app }) => {
    await app.open({ seed: { profiles: [{ id: 'Work' }] }, route: '/profile/Work' });

    await expandGroup(page, group);
    await enterValue(page, getSettingLabel(key), app);
    await pressSave(page);
    await expect(page.getByRole('heading', { name: 'Profiles' })).toBeVisible();
    await app.activateProfile('Work');

    expect(await app.getWrites()).toEqual([{ key, value: expectedValue }]);
  });
}
