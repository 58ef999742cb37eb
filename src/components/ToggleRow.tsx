import type { ReactElement } from 'react';

import { Row } from './Row';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { ToggleTrack } from './ToggleTrack';
import { Touchable } from './Touchable';

type ToggleRowProps = RowLabelProps & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function ToggleRow({
  value,
  onChange,
  isDisabled,
  ...labelProps
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <Row>
        <RowLabel {...labelProps} />
        <ToggleTrack isOn={value} />
      </Row>
    </Touchable>
  );
}
