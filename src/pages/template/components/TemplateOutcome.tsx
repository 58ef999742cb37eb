import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { ProfileIcon } from '@/components/ProfileIcon';
import type { ProfileSettings } from '@/domain/settings/profile-settings';
import { flattenSettings, listWrites } from '@/domain/settings/setting-values';
import { type TemplateId, TEMPLATES } from '@/domain/templates/templates';
import type { Access } from '@/engine/access';
import { useAccess } from '@/hooks/useAccess';
import { SettingValueRow } from '@/pages/common/SettingValueRow';
import { SETTING_DISPLAY_ORDER, SKIP_REASON_LABELS } from '@/text/setting-text';
import { TEMPLATE_TEXTS } from '@/text/template-text';

/** A missing permission needs no note, because saving asks for it. */
function formatAccessNote({ support, missingPermissions }: Access): string | undefined {
  if (support === 'unsupported') return SKIP_REASON_LABELS.unsupported;
  const needsTap = support === 'requiresUserAction' || missingPermissions.includes('shizuku');
  return needsTap ? 'Android will ask you to confirm it with a tap' : undefined;
}

type TemplateOutcomeProps = { templateId: TemplateId; settings: ProfileSettings };

/** The profile that a template creates. */
export function TemplateOutcome({ templateId, settings }: TemplateOutcomeProps): ReactElement {
  const { getSettingAccess } = useAccess();
  const { icon, color } = TEMPLATES[templateId];
  const writes = sortBy(listWrites(flattenSettings(settings)), ({ key }) =>
    SETTING_DISPLAY_ORDER.indexOf(key),
  );
  return (
    <CardList>
      <ListRow
        title={TEMPLATE_TEXTS[templateId].profileName}
        subtitle="Afterwards the phone goes back to how it was"
        leading={<ProfileIcon icon={icon} color={color} size="sm" />}
      />
      {writes.map((write) => (
        <SettingValueRow
          key={write.key}
          write={write}
          description={formatAccessNote(getSettingAccess(write.key))}
        />
      ))}
    </CardList>
  );
}
