import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Tone } from '@/theme';

type ItemTitleProps = { name: string; summary: string; summaryTone?: Tone };

export function ItemTitle({
  name,
  summary,
  summaryTone = 'secondary',
}: ItemTitleProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText testID="row-name" variant="rowTitle" numberOfLines={2}>
        {name}
      </AppText>
      <AppText variant="secondary" tone={summaryTone} numberOfLines={2}>
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1, flexShrink: 1 } });
