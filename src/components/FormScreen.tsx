import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Screen } from './Screen';

type FormScreenProps = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  onSave: () => void;
  saveLabel?: string;
  isSaving?: boolean;
  /** Shown beside Save. */
  error?: string;
  onOpenMenu?: () => void;
  /** True in the tablet's detail pane: Save moves to the header and there is no back button. */
  isPane?: boolean;
  children: ReactNode;
};

export function FormScreen({
  title,
  subtitle,
  onBack,
  onSave,
  saveLabel = 'Save',
  isSaving,
  error,
  onOpenMenu,
  isPane = false,
  children,
}: FormScreenProps): ReactElement {
  const saveButton = <Button label={saveLabel} isBusy={isSaving} onPress={onSave} />;
  const actions = (
    <>
      {isPane && !!error && (
        <View style={styles.headerError}>
          <FieldError message={error} />
        </View>
      )}
      {onOpenMenu && (
        <IconButton icon="ellipsis-vertical" label="More options" onPress={onOpenMenu} />
      )}
      {isPane && <View style={styles.headerButton}>{saveButton}</View>}
    </>
  );
  const footer = (
    <>
      <FieldError message={error} />
      {saveButton}
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      onBack={isPane ? undefined : onBack}
      actions={actions}
      footer={isPane ? undefined : footer}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerError: { flex: 1, alignItems: 'flex-end' },
  headerButton: { minWidth: sizes.headerButtonMinWidth },
});
