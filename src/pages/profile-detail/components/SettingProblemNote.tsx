import { type ReactElement, useState } from 'react';

import { ShizukuSheet } from '@/pages/common/ShizukuSheet';
import type { PermissionId } from '@/ports/permissions';
import { formatMissingAccess } from '@/text/permission-text';
import { SKIP_REASON_LABELS } from '@/text/setting-text';

import type { SettingProblem } from '../business/setting-problem';
import { RowNote } from './RowNote';

type SettingProblemNoteProps = {
  /** The setting's label, which tells the buttons of several notes apart. */
  label: string;
  problem: Exclude<SettingProblem, { reason: 'unsupported' }>;
  onGrant: (ids: PermissionId[]) => void;
};

export function SettingProblemNote({
  label,
  problem,
  onGrant,
}: SettingProblemNoteProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (problem.reason === 'denied') {
    const { permissionIds } = problem;
    if (permissionIds.length === 0)
      return <RowNote tone="warning" text={SKIP_REASON_LABELS.denied} />;
    return (
      <RowNote
        tone="warning"
        text={formatMissingAccess(permissionIds)}
        action={{
          label: 'Grant',
          accessibilityLabel: `Grant access for ${label}`,
          onPress: () => onGrant(permissionIds),
        }}
      />
    );
  }

  if (!problem.isSolvedByShizuku)
    return <RowNote tone="info" text="Android needs one tap from you" />;
  return (
    <>
      <RowNote
        tone="info"
        text="Android needs one tap, unless Shizuku is set up"
        action={{
          label: 'Set up',
          accessibilityLabel: `Set up Shizuku for ${label}`,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <ShizukuSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
