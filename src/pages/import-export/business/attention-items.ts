import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

import type { DeviceItem } from '@/domain/device-items';
import type { Usage } from '@/domain/setup-usage';
import type { AccessLookup } from '@/engine/access';
import type { CatalogItem } from '@/ports/device-catalogs';
import type { Services } from '@/ports/services';
import { formatNames } from '@/text/list-text';
import { getSettingLabel } from '@/text/setting-text';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';

/** A profile or an event that will not work in full on this phone. */
export type AttentionItem = Pick<Usage, 'kind' | 'id' | 'name'> & { problems: string[] };

type ItemCheck = (id: string) => Promise<boolean>;

const MISSING_ITEM_TEXTS: Record<DeviceItem['kind'], string> = {
  app: 'An app is not installed',
  sound: 'A sound is not on this phone',
  image: 'The picture is not on this phone',
  calendar: 'A calendar is not on this phone',
  bluetoothDevice: 'A Bluetooth device is not paired',
};

function createCatalogCheck(listItems: () => Promise<CatalogItem[]>): ItemCheck {
  const listOnce = once(listItems);
  return async (id) => (await listOnce()).some((item) => item.id === id);
}

async function createItemChecks(
  { catalogs, deviceSettings }: Services,
  { getTriggerAccess }: AccessLookup,
): Promise<Record<DeviceItem['kind'], ItemCheck>> {
  // A catalog is empty without its permission, and Android lists no devices while Bluetooth is off.
  const isBluetoothOn = await deviceSettings.readValue('bluetooth').catch(() => undefined);
  const canListDevices = getTriggerAccess('bluetooth').support === 'ok' && isBluetoothOn !== false;
  const canListCalendars = getTriggerAccess('calendar').support === 'ok';
  const skipCheck: ItemCheck = () => Promise.resolve(true);
  return {
    app: createCatalogCheck(() => catalogs.listApps()),
    sound: memoize(async (uri: string) => (await catalogs.getSoundTitle(uri)) !== null),
    image: memoize((uri: string) => catalogs.hasImage(uri)),
    calendar: canListCalendars ? createCatalogCheck(() => catalogs.listCalendars()) : skipCheck,
    bluetoothDevice: canListDevices
      ? createCatalogCheck(() => catalogs.listBluetoothDevices())
      : skipCheck,
  };
}

function listUnsupportedProblems(usage: Usage, access: AccessLookup): string[] {
  const labels = uniq([
    ...usage.settingKeys
      .filter((key) => access.getSettingAccess(key).support === 'unsupported')
      .map(getSettingLabel),
    ...usage.triggerTypes
      .filter((type) => access.getTriggerAccess(type).support === 'unsupported')
      .map((type) => `${TRIGGER_TYPE_TEXTS[type].label} trigger`),
  ]);
  return labels.length > 0 ? [`Not supported on this device: ${formatNames(labels)}`] : [];
}

/** An item whose check fails counts as missing. */
export async function listAttentionItems(
  usages: readonly Usage[],
  access: AccessLookup,
  services: Services,
): Promise<AttentionItem[]> {
  const checks = await createItemChecks(services, access);

  async function listMissingProblems({ kind, id }: DeviceItem): Promise<string[]> {
    const exists = await checks[kind](id).catch(() => false);
    return exists ? [] : [MISSING_ITEM_TEXTS[kind]];
  }

  const items = await Promise.all(
    usages.map(async (usage) => {
      const missingProblems = await Promise.all(usage.items.map(listMissingProblems));
      const problems = uniq([...listUnsupportedProblems(usage, access), ...missingProblems.flat()]);
      return { kind: usage.kind, id: usage.id, name: usage.name, problems };
    }),
  );
  return items.filter(({ problems }) => problems.length > 0);
}
