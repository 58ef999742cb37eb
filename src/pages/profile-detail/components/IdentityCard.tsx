import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { CardList } from '@/components/CardList';
import { ToggleRow } from '@/components/ToggleRow';
import type { ProfileDraft } from '@/domain/profiles/profile';
import { ProfileChoiceRow } from '@/pages/common/ProfileChoiceRow';

import { NameAndIconRow } from './NameAndIconRow';

type IdentityCardProps = { control: Control<ProfileDraft>; profileId: string; isNew: boolean };

export function IdentityCard({ control, profileId, isNew }: IdentityCardProps): ReactElement {
  return (
    <CardList>
      <NameAndIconRow control={control} isNew={isNew} />
      <Controller
        control={control}
        name="sourceProfileId"
        render={({ field, fieldState }) => (
          <ProfileChoiceRow
            label="Source profile"
            emptyLabel="None"
            excludedProfileId={profileId}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="showInActivator"
        render={({ field }) => (
          <ToggleRow label="Show in Activator" value={field.value} onChange={field.onChange} />
        )}
      />
    </CardList>
  );
}
