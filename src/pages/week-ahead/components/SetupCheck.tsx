import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import type { AppData } from '@/domain/app-data';
import type { Finding } from '@/domain/setup-check/finding';
import { listFindings } from '@/domain/setup-check/setup-check';
import { useAccess } from '@/hooks/useAccess';
import { useCheckContext } from '@/hooks/useCheckContext';
import { useEngineState } from '@/hooks/useEngineState';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useGrantPermissions } from '@/pages/common/useGrantPermissions';
import { formatFinding, formatMissingPermission } from '@/text/finding-text';
import { PERMISSION_TEXTS } from '@/text/permission-text';

import { listMissingPermissions } from '../business/missing-permissions';
import { ShowMoreButton } from './ShowMoreButton';

const PAGE_SIZE = 10;

function openForm({ subject, id }: Finding): void {
  router.push({ pathname: subject === 'event' ? '/event/[id]' : '/profile/[id]', params: { id } });
}

export function SetupCheck({ data }: { data: AppData }): ReactElement {
  const access = useAccess();
  const grantPermissions = useGrantPermissions();
  const statuses = useEngineState(({ capabilities }) => capabilities?.permissions);
  const missingPermissions = statuses ? listMissingPermissions(data, access, statuses) : [];
  const findings = listFindings(useCheckContext());
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(findings, PAGE_SIZE);

  return (
    <>
      <SectionLabel>Setup check</SectionLabel>
      {missingPermissions.map(({ id, dependantNames }) => (
        <Banner
          key={id}
          {...formatMissingPermission(id, dependantNames)}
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
