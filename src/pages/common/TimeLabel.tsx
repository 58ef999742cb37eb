import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocale } from '@/hooks/useLocale';
import { sizes } from '@/theme';

/** The first column of a timeline row, equally wide in every row. */
export function TimeLabel({ children }: { children: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = sizes.timeColumn[useLocale().uses24HourClock ? 'hours24' : 'hours12'];
  return (
    <AppText variant="bodyStrong" style={{ minWidth: width * fontScale }}>
      {children}
    </AppText>
  );
}
