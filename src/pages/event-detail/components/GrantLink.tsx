import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';

export function GrantLink({
  problem,
  onPress,
}: {
  problem: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <AppText variant="secondary" tone="warning">
        {`${problem} · `}
        <AppText variant="secondary" tone="warning" style={styles.link}>
          Grant
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target full-size and the row as tall as its neighbours.
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.row,
    paddingVertical: spacing.row,
  },
  link: { textDecorationLine: 'underline' },
});
