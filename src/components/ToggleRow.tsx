import type { ReactElement } from 'react';

import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { ToggleTrack } from './ToggleTrack';
import { Touchable } from './Touchable';

type ToggleRowProps = RowLabelProps & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function ToggleRow({ value, onChange, ...labelProps }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      disabled={labelProps.isDisabled}
      isDimmedWhenDisabled={false}
      onPress={() => onChange(!value)}
    >
      <Row>
        <RowLabel {...labelProps} />
        <ToggleTrack isOn={value} isDimmed={labelProps.isDisabled} />
      </Row>
    </Touchable>
  );
}
