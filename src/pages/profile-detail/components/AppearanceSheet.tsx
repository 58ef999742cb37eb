import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ProfileIcon } from '@/components/ProfileIcon';
import { Sheet } from '@/components/Sheet';
import { PROFILE_COLORS, PROFILE_ICONS, type ProfileIconName } from '@/domain/profiles/appearance';
import { PROFILE_COLOR_LABELS, PROFILE_ICON_LABELS } from '@/text/appearance-text';
import { radii, sizes, useTheme } from '@/theme';

import { ChoiceGrid } from './ChoiceGrid';

type AppearanceSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  icon: ProfileIconName;
  color: string;
  onChangeIcon: (icon: ProfileIconName) => void;
  onChangeColor: (color: string) => void;
};

export function AppearanceSheet({
  isOpen,
  onClose,
  icon,
  color,
  onChangeIcon,
  onChangeColor,
}: AppearanceSheetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Icon & colour"
      headerAction={<Button label="Done" size="compact" onPress={onClose} />}
    >
      <ChoiceGrid
        label="Colour"
        values={PROFILE_COLORS}
        labels={PROFILE_COLOR_LABELS}
        selectedValue={color.toUpperCase()}
        onChange={onChangeColor}
        renderChoice={(backgroundColor, isSelected) => (
          <View style={[styles.swatch, { backgroundColor }]}>
            {isSelected && <Icon name="checkmark" size="lg" color={colors.glyph} />}
          </View>
        )}
      />
      <ChoiceGrid
        label="Icon"
        values={PROFILE_ICONS}
        labels={PROFILE_ICON_LABELS}
        selectedValue={icon}
        onChange={onChangeIcon}
        renderChoice={(name, isSelected) =>
          isSelected ? (
            <ProfileIcon icon={name} color={color} />
          ) : (
            <IconTile icon={name} size="md" tone="secondary" />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.tile.sm,
    height: sizes.tile.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
