import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import deburr from 'lodash/deburr';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { EmptyState } from './EmptyState';
import type { OptionValue, SheetOption } from './option';
import { TextField } from './TextField';

type OptionSearchListProps<Value> = {
  header: ReactNode;
  options: readonly SheetOption<Value>[];
  renderOption: (option: SheetOption<Value>) => ReactElement;
};

function normalizeText(text: string): string {
  return deburr(text).trim().toLowerCase();
}

/** The virtualized, searchable content of a full-height `OptionSheet`. */
export function OptionSearchList<Value extends OptionValue>({
  header,
  options,
  renderOption,
}: OptionSearchListProps<Value>): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(normalizedQuery),
  );
  return (
    <>
      <View style={styles.header}>
        {header}
        <TextField
          label="Search"
          placeholder="Type a name"
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList<SheetOption<Value>>
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={12}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" description="Try a different search." />
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
