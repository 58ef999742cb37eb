import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/Sheet';
import { SheetFrame, type SheetFrameProps } from '@/components/SheetFrame';
import { SheetHeader, type SheetHeaderProps } from '@/components/SheetHeader';
import type { Profile } from '@/domain/profiles/profile';
import { spacing, useIsLargeText } from '@/theme';

import { ProfileButton } from './ProfileButton';

/** With more rows the sheet fills the window, and a virtualized grid scrolls above the footer. */
const MAX_FITTED_ROW_COUNT = 4;

type ProfileGridSheetProps = Omit<SheetFrameProps, 'children' | 'isFullHeight'> &
  SheetHeaderProps & {
    profiles: Profile[];
    onPick: (profile: Profile) => void;
    footer: ReactNode;
  };

export function ProfileGridSheet(props: ProfileGridSheetProps): ReactElement {
  const { profiles, onPick, footer, ...sheetProps } = props;
  const { subtitle, headerAction, ...frameProps } = sheetProps;
  const insets = useSafeAreaInsets();
  const columnCount = useIsLargeText() ? 2 : 3;
  const rows = chunk(profiles, columnCount);

  const renderRow = (row: Profile[], rowIndex: number): ReactElement => (
    <View key={rowIndex} style={styles.row}>
      {times(columnCount, (column) => (
        <View key={column} style={styles.cell}>
          {row[column] && <ProfileButton profile={row[column]} onPress={onPick} />}
        </View>
      ))}
    </View>
  );

  if (rows.length <= MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {rows.map(renderRow)}
        {footer}
      </Sheet>
    );
  }

  return (
    <SheetFrame {...frameProps} isFullHeight>
      <View style={[styles.section, styles.header]}>
        <SheetHeader title={props.title} subtitle={subtitle} headerAction={headerAction} />
      </View>
      <BottomSheetFlatList<Profile[]>
        data={rows}
        renderItem={({ item, index }) => renderRow(item, index)}
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={styles.section}
      />
      <View style={[styles.section, styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        {footer}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
