import type { ReactElement } from 'react';

import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

type SheetProps = SheetFrameProps & SheetHeaderProps;

/** A bottom sheet that is as tall as its content and scrolls when that exceeds the window. */
export function Sheet({
  subtitle,
  headerAction,
  children,
  ...frameProps
}: SheetProps): ReactElement {
  return (
    <SheetFrame {...frameProps}>
      <SheetScrollView>
        <SheetHeader title={frameProps.title} subtitle={subtitle} headerAction={headerAction} />
        {children}
      </SheetScrollView>
    </SheetFrame>
  );
}
