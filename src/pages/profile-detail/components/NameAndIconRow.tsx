import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { NameField } from '@/components/NameField';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Touchable } from '@/components/Touchable';
import type { ProfileDraft } from '@/domain/profiles/profile';
import { sizes, spacing } from '@/theme';

import { suggestIcon } from '../business/suggest-icon';
import { AppearanceSheet } from './AppearanceSheet';

type NameAndIconRowProps = { control: Control<ProfileDraft>; isNew: boolean };

export function NameAndIconRow({ control, isNew }: NameAndIconRowProps): ReactElement {
  const {
    field: { ref: nameRef, ...name },
    fieldState,
  } = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function changeName(newName: string): void {
    const isIconSuggested = isNew && icon.value === suggestIcon(name.value);
    if (isIconSuggested) icon.onChange(suggestIcon(newName));
    name.onChange(newName);
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label="Change icon" onPress={openSheet}>
        <ProfileIcon icon={icon.value} color={color.value} size="lg" />
      </Touchable>
      <NameField
        ref={nameRef}
        placeholder="Profile name"
        value={name.value}
        onChangeText={changeName}
        error={fieldState.error?.message}
      />
      <Touchable aria-label="Icon & colour" onPress={openSheet} style={styles.pill}>
        <Badge label="Icon & colour" />
      </Touchable>
      <AppearanceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={icon.value}
        color={color.value}
        onChangeIcon={icon.onChange}
        onChangeColor={color.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.row,
  },
  pill: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
