import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { useApp } from '@/hooks/useApp';
import { ClearableRow } from '@/pages/common/ClearableRow';
import { useSystemDialog } from '@/pages/common/useSystemDialog';
import { radii } from '@/theme';

import type { SettingControlProps } from './setting-control';

export function WallpaperControl({
  row,
  value,
  onChange,
}: SettingControlProps<string>): ReactElement {
  const { pickers } = useApp().services;
  const pickImage = useSystemDialog(async () => {
    const uri = await pickers.pickImage();
    if (uri !== null) onChange(uri);
  }, 'Could not use that picture');

  // The tile shows while the picture loads, and when it is missing.
  const thumbnail = value !== undefined && (
    <View aria-hidden>
      <IconTile icon="image" tone="secondary" />
      <Image source={{ uri: value }} resizeMethod="resize" style={styles.picture} />
    </View>
  );

  return (
    <ClearableRow
      {...row}
      valueLeading={thumbnail}
      isSet={value !== undefined}
      onPress={pickImage}
      onClear={() => onChange(undefined)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.md },
});
