import { type ReactElement, useRef } from 'react';

import type { OpenDialog } from '../browser-phone/dialog-controller';
import { ChoiceDialog } from './ChoiceDialog';

type FileDialogProps = OpenDialog<'pickFile'> & { documents: Record<string, string> };

export function FileDialog({ documents, submit }: FileDialogProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  async function submitUpload(file: File | undefined): Promise<void> {
    if (file) submit({ name: file.name, text: await file.text() });
  }

  return (
    <>
      <ChoiceDialog
        title="Open from Downloads"
        choices={Object.entries(documents).map(([name, text]) => ({ name, value: { name, text } }))}
        action={{ label: 'From this computer', onPress: () => inputRef.current?.click() }}
        onSubmit={submit}
      />
      <input
        ref={inputRef}
        type="file"
        hidden
        onChange={(event) => void submitUpload(event.target.files?.[0])}
      />
    </>
  );
}
