import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { Finding } from '@/domain/setup-check/finding';
import { listFindings } from '@/domain/setup-check/setup-check';
import { useCheckContext } from '@/hooks/useCheckContext';
import { usePagedItems } from '@/hooks/usePagedItems';
import { isNeededNow, type PermissionNeed } from '@/pages/common/permission-needs';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';
import { usePermissionNeeds } from '@/pages/common/usePermissionNeeds';
import { formatFinding, formatMissingPermission } from '@/text/finding-text';
import { PERMISSION_TEXTS } from '@/text/permission-text';

import { ShowMoreButton } from './ShowMoreButton';

const PAGE_SIZE = 10;

function openForm({ subject, id }: Finding): void {
  router.push({ pathname: subject === 'event' ? '/event/[id]' : '/profile/[id]', params: { id } });
}

/** Shizuku is optional, and background location is requested together with location. */
function listMissingPermissions(needs: PermissionNeed[]): PermissionNeed[] {
  const missingNeeds = needs.filter(isNeededNow);
  const lacksLocation = missingNeeds.some(({ id }) => id === 'location');
  return missingNeeds.filter(
    ({ id }) => id !== 'shizuku' && !(id === 'backgroundLocation' && lacksLocation),
  );
}

export function SetupCheck(): ReactElement {
  const grantPermissions = useGrantPermissions();
  const missingPermissions = listMissingPermissions(usePermissionNeeds() ?? []);
  const findings = listFindings(useCheckContext());
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(findings, PAGE_SIZE);

  return (
    <>
      <SectionLabel>Setup check</SectionLabel>
      {missingPermissions.map(({ id, userNames }) => (
        <Banner
          key={id}
          {...formatMissingPermission(id, userNames)}
          actions={[
            {
              label: 'Grant',
              accessibilityLabel: `Grant ${PERMISSION_TEXTS[id].accessName}`,
              onPress: () =>
                void grantPermissions(id === 'location' ? [id, 'backgroundLocation'] : [id]),
            },
          ]}
        />
      ))}
      {visibleItems.map((finding) => {
        const text = formatFinding(finding);
        const accessibilityLabel = `Fix ${finding.name}`;
        return (
          <Banner
            key={finding.id + text.message}
            {...text}
            actions={[{ label: 'Fix', accessibilityLabel, onPress: () => openForm(finding) }]}
          />
        );
      })}
      <ShowMoreButton hiddenCount={hiddenCount} onPress={showNextPage} />
      {missingPermissions.length + findings.length === 0 && (
        <CardList>
          <ListRow
            title="No problems found"
            subtitle="Your events and profiles have what they need."
            leading={<IconTile icon="checkmark-circle" tone="accent" />}
          />
        </CardList>
      )}
    </>
  );
}
