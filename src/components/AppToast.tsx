import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears a screen's sticky footer. */
const BOTTOM_OFFSET = sizes.button + spacing.xxl + spacing.sm;

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) => isVisible && <ToastContent text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastContent text={text1} isError />,
};

/** The host of `showMessage` and `showError`. */
export function AppToast(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      swipeable={false}
    />
  );
}

function ToastContent({
  text,
  isError = false,
}: {
  text?: string;
  isError?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const tone = isError ? 'danger' : 'onHero';
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        {
          backgroundColor: isError ? colors.tint.danger : colors.hero,
          borderColor: isError ? colors.text.danger : colors.switchTrackOff,
        },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? colors.text.danger : colors.accent}
      />
      <AppText variant="bodyStrong" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.sheetMaxWidth,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.hero,
    borderWidth: sizes.border,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
