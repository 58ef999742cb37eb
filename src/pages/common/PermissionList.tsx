import type { ReactElement } from 'react';

import { CardList } from '@/components/CardList';
import { SectionLabel } from '@/components/SectionLabel';

import type { PermissionNeed } from './permission-needs';
import { PermissionRow } from './PermissionRow';

type PermissionListProps = { title: string; needs: readonly PermissionNeed[] };

export function PermissionList({ title, needs }: PermissionListProps): ReactElement | null {
  if (needs.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <CardList>
        {needs.map((need) => (
          <PermissionRow key={need.id} need={need} />
        ))}
      </CardList>
    </>
  );
}
