import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useThemedStyles, type Palette } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { screenColumnStyle, useScreenContentStyle } from './useScreenContentStyle';

type ScreenProps = ScreenHeaderProps & {
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which then takes `useScreenContentStyle()`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export function Screen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const contentStyle = useScreenContentStyle();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge window is not resized for the keyboard, so the screen pads itself.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.body}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <View style={[screenColumnStyle, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.canvas },
    body: { flex: 1 },
    footer: { borderTopWidth: sizes.border, borderColor: colors.border },
    footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
  });
