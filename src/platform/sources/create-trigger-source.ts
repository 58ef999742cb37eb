import { SOURCE_TYPES, type SourceType } from '@/domain/triggers/source-state';
import type { SourceSupport, TriggerSource } from '@/ports/trigger-source';

import type { SourcesModule } from '../../../modules/attune-device/src/sources-module';
import type { AndroidPermissions } from '../permissions/permissions';
import type { SourceAdapters } from './source-adapters';
import { SourceChannel } from './source-channel';

export interface AndroidTriggerSource extends TriggerSource {
  /** Reads a source that Kotlin has signalled. Resolves after its listeners were called. */
  handleSourceChange(type: SourceType): Promise<void>;
}

type SourcePermissions = Pick<
  AndroidPermissions,
  'getStatus' | 'listTriggerPermissions' | 'subscribe'
>;

type SourceChannels = { [Type in SourceType]: SourceChannel<Type> };

export function createTriggerSource(
  nativeModule: SourcesModule,
  adapters: SourceAdapters,
  permissions: SourcePermissions,
): AndroidTriggerSource {
  async function isSupported(type: SourceType): Promise<SourceSupport> {
    if (!(await nativeModule.hasHardware(type))) return 'unsupported';
    const permissionIds = permissions.listTriggerPermissions(type);
    const statuses = await Promise.all(permissionIds.map((id) => permissions.getStatus(id)));
    return statuses.includes('denied') ? 'denied' : 'ok';
  }

  function createChannel<Type extends SourceType>(type: Type): SourceChannel<Type> {
    return new SourceChannel(type, adapters[type], nativeModule, () => isSupported(type));
  }

  const channels = Object.fromEntries(
    SOURCE_TYPES.map((type) => [type, createChannel(type)]),
  ) as SourceChannels;

  permissions.subscribe(() => {
    for (const type of SOURCE_TYPES) void channels[type].handleAccessChange();
  });

  return {
    isSupported,
    subscribe: (type, params, listener) => channels[type].subscribe(params, listener),
    current: (type) => channels[type].readCurrentState(),
    handleSourceChange: (type) => channels[type].handleSignal(),
  };
}
