import { type ReactElement, useState } from 'react';

import { IconTile } from '@/components/IconTile';
import type { SheetOption } from '@/components/option';
import { OptionSheet } from '@/components/OptionSheet';
import { ProfileIcon } from '@/components/ProfileIcon';
import { ValueRow } from '@/components/ValueRow';
import { indexById } from '@/domain/collections';
import type { Profile } from '@/domain/profiles/profile';
import { useEngineState } from '@/hooks/useEngineState';

type ProfileChoiceRowProps = {
  label: string;
  value: string | null;
  onChange: (profileId: string | null) => void;
  /** The text of the null choice. */
  emptyLabel: string;
  excludedProfileId?: string;
  description?: string;
  error?: string;
};

function createOption({ id, name, icon, color }: Profile): SheetOption<string | null> {
  return { value: id, label: name, leading: <ProfileIcon icon={icon} color={color} size="sm" /> };
}

export function ProfileChoiceRow({
  label,
  value,
  onChange,
  emptyLabel,
  excludedProfileId,
  description,
  error,
}: ProfileChoiceRowProps): ReactElement {
  const profiles = useEngineState((state) => state.data.profiles);
  const [isOpen, setIsOpen] = useState(false);
  const profile = value === null ? undefined : indexById(profiles).get(value);
  // A form opens without building an option for each of up to 1,000 profiles.
  const listedProfiles = isOpen ? profiles.filter(({ id }) => id !== excludedProfileId) : [];

  return (
    <>
      <ValueRow
        label={label}
        description={description}
        value={profile?.name ?? emptyLabel}
        valueTone={profile ? 'primary' : 'secondary'}
        valueLeading={
          profile && <ProfileIcon icon={profile.icon} color={profile.color} size="xs" />
        }
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[
          { value: null, label: emptyLabel, leading: <IconTile icon="remove" /> },
          ...listedProfiles.map(createOption),
        ]}
        value={profile?.id ?? null}
        onChange={onChange}
      />
    </>
  );
}
