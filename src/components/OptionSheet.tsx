import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { LoadingState } from './LoadingState';
import {
  isValueSelected,
  selectValue,
  type OptionValue,
  type Selection,
  type SheetOption,
} from './option';
import { OptionRow } from './OptionRow';
import { OptionSearchList } from './OptionSearchList';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

type OptionSheetProps<Value> = Selection<Value> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  isLoading?: boolean;
  emptyText?: string;
  /** Shown between the title and the options. */
  header?: ReactNode;
};

/** A single selection closes the sheet; a multiple selection reports each change and has a Done button. */
export function OptionSheet<Value extends OptionValue>(
  props: OptionSheetProps<Value>,
): ReactElement {
  const {
    isOpen,
    onClose,
    title,
    subtitle,
    options,
    isMultiple,
    isLoading = false,
    emptyText = 'Nothing to choose from',
  } = props;
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function handlePress(value: Value): void {
    selectValue(props, value);
    if (!isMultiple) onClose();
  }

  const renderOption = (option: SheetOption<Value>): ReactElement => (
    <OptionRow
      key={String(option.value)}
      option={option}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isValueSelected(props, option.value)}
      onPress={() => handlePress(option.value)}
    />
  );

  const header = (
    <>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        headerAction={isMultiple && <Button label="Done" size="compact" onPress={onClose} />}
      />
      {props.header}
    </>
  );

  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} title={title} isFullHeight={isSearchable}>
      {isSearchable ? (
        <OptionSearchList header={header} options={options} renderOption={renderOption} />
      ) : (
        <SheetScrollView>
          {header}
          {options.length > 0 && <View>{options.map(renderOption)}</View>}
          {isLoading && <LoadingState />}
          {!isLoading && options.length === 0 && (
            <AppText tone="secondary" style={styles.empty}>
              {emptyText}
            </AppText>
          )}
        </SheetScrollView>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.xxl, textAlign: 'center' } });
