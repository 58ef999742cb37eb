import isEmpty from 'lodash/isEmpty';
import { type ReactElement, useState } from 'react';

import { showMessage } from '@/components/toast';
import { flattenSettings, getSettingKeys } from '@/domain/settings/setting-values';
import {
  createTemplateDrafts,
  matchesAnyDevice,
  type TemplateId,
  TEMPLATES,
  type TemplateVariant,
} from '@/domain/templates/templates';
import { findParamErrors, type ParamErrors } from '@/domain/triggers/param-errors';
import { getState } from '@/engine/store';
import { useAccess } from '@/hooks/useAccess';
import { useApp } from '@/hooks/useApp';
import { getEditError } from '@/pages/common/getEditError';
import { useBackgroundAccessPrompt } from '@/pages/common/useBackgroundAccessPrompt';
import { useLeaveGuard } from '@/pages/common/useLeaveGuard';
import { usePermissionPrompt } from '@/pages/common/usePermissionPrompt';
import type { PermissionId } from '@/ports/permissions';
import { TEMPLATE_TEXTS } from '@/text/template-text';

type TemplateForm = {
  variant: TemplateVariant;
  changeVariant: (variant: TemplateVariant) => void;
  paramErrors: ParamErrors;
  saveError: string | undefined;
  isSaving: boolean;
  saveTemplate: () => Promise<void>;
  dialogs: Record<'guard' | 'permission' | 'background', ReactElement>;
};

export function useTemplateForm(templateId: TemplateId): TemplateForm {
  const { engine, services } = useApp();
  const access = useAccess();
  const { variants } = TEMPLATES[templateId];
  const [variant, setVariant] = useState(variants[0]);
  const [saveError, setSaveError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  // The ids last as long as the form, so a repeated save replaces what the first one created.
  const [ids] = useState(() => ({
    profileId: services.createId(),
    eventId: services.createId(),
    triggerId: services.createId(),
  }));
  const { guardDialog, closeWithoutAsking } = useLeaveGuard(!variants.includes(variant));
  const { requestPermissions, permissionDialog } = usePermissionPrompt();
  const background = useBackgroundAccessPrompt();
  const paramErrors = findParamErrors(variant.trigger);

  /** Shizuku is optional: without it, a radio is switched with one tap. */
  function listNeededPermissions(): PermissionId[] {
    const settingAccesses = getSettingKeys(flattenSettings(variant.settings)).map(
      access.getSettingAccess,
    );
    return [access.getTriggerAccess(variant.trigger.type), ...settingAccesses]
      .flatMap(({ missingPermissions }) => missingPermissions)
      .filter((id) => id !== 'shizuku');
  }

  /** Resolves to the error to show, if there is one. */
  async function createSetup(): Promise<string | undefined> {
    if (!isEmpty(paramErrors)) return Object.values(paramErrors)[0];
    if (matchesAnyDevice(variant)) return 'Choose your car’s Bluetooth device';

    // Access comes first, because the event can start as soon as it is saved.
    await requestPermissions(listNeededPermissions());
    const input = { ...variant, ...ids, ...TEMPLATE_TEXTS[templateId] };
    const { profile, event } = createTemplateDrafts(templateId, input, getState(engine.store).data);
    const editError = getEditError(await engine.saveProfileWithEvent(profile, event));
    if (editError) return editError;

    await background.requestBackgroundAccess(event.id);
    showMessage(`Added ${profile.name} and its event, ${event.name}`);
    closeWithoutAsking();
    return undefined;
  }

  return {
    variant,
    changeVariant(changedVariant) {
      setVariant(changedVariant);
      setSaveError(undefined);
    },
    paramErrors,
    saveError,
    isSaving,
    async saveTemplate() {
      setIsSaving(true);
      setSaveError(await createSetup());
      setIsSaving(false);
    },
    dialogs: {
      guard: guardDialog,
      permission: permissionDialog,
      background: background.permissionDialog,
    },
  };
}
