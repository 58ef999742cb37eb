import { useWindowDimensions } from 'react-native';

import { sizes } from './metrics';

/** Whether the window fits the list and the detail side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
