import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { Modal, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/Sheet';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 780 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function Wrapper({ children }: { children: ReactNode }) {
  return <SafeAreaProvider initialMetrics={METRICS}>{children}</SafeAreaProvider>;
}

function NamedSheet() {
  const [name, setName] = useState<string | null>('Work');
  return (
    <Sheet isOpen={name !== null} onClose={() => setName(null)} title="Profile">
      <Text>{name}</Text>
    </Sheet>
  );
}

function LatitudeField() {
  const [value, setValue] = useState(NaN);
  return (
    <>
      <NumberField label="Latitude" value={value} onChange={setValue} />
      <Text onPress={() => setValue(48.1)}>Use my location</Text>
    </>
  );
}

const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

beforeEach(() => {
  jest.useFakeTimers();
});

test('the back button closes a sheet', async () => {
  render(<NamedSheet />, { wrapper: Wrapper });

  pressBackButton();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Profile', { includeHiddenElements: true })).toBeNull();
});

test('a closing sheet keeps the content that its caller has cleared', () => {
  render(<NamedSheet />, { wrapper: Wrapper });

  pressBackButton();

  expect(screen.getByText('Work', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a number field keeps the text as it was typed', () => {
  render(<LatitudeField />);

  fireEvent.changeText(screen.getByLabelText('Latitude'), '52,50');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52,50');
});

test('a number field shows a value that is set from outside', () => {
  render(<LatitudeField />);
  fireEvent.changeText(screen.getByLabelText('Latitude'), '52,50');

  fireEvent.press(screen.getByText('Use my location'));

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.1');
});
