import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { ssidSchema } from '@/domain/common-schemas';

/** For a network that is out of range. */
export function NetworkNameForm({ onChoose }: { onChoose: (ssid: string) => void }): ReactElement {
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  function submitName(): void {
    const result = ssidSchema.safeParse(name.trim());
    if (result.success) onChoose(result.data);
    else setError(result.error.issues[0]?.message);
  }

  return (
    <>
      <TextField
        label="Another network"
        placeholder="Network name"
        hint="Capitals matter."
        autoCapitalize="none"
        autoCorrect={false}
        value={name}
        error={error}
        onSubmitEditing={submitName}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
      />
      <Button label="Use this name" variant="secondary" onPress={submitName} />
    </>
  );
}
