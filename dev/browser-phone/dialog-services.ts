import type { Services } from '@/ports/services';

import type { PhoneStore } from '../fakes/phone-state';
import type { DialogController } from './dialog-controller';

export function createDialogServices(
  { requestAnswer }: DialogController,
  getStore: () => PhoneStore,
): Pick<Services, 'files' | 'pickers'> {
  return {
    pickers: {
      pickTime: (initialTime) => requestAnswer('pickTime', initialTime),
      pickSound: (_kind, currentUri) => requestAnswer('pickSound', currentUri),
      pickContact: () => requestAnswer('pickContact'),
      pickImage: () => requestAnswer('pickImage'),
      scanNfcTag: (signal) => requestAnswer('scanNfcTag', null, signal),
    },
    files: {
      async saveFile(name, text) {
        if (!(await requestAnswer('saveFile', name))) return false;
        const { getState, updateState } = getStore();
        updateState({ documents: { ...getState().documents, [name]: text } });
        return true;
      },
      async shareFile(name, text) {
        if (!(await requestAnswer('shareFile', name))) return;
        const { getState, updateState } = getStore();
        updateState({ sharedFiles: [...getState().sharedFiles, { name, text }] });
      },
      async pickFile() {
        const file = await requestAnswer('pickFile');
        if (!file) return null;
        const sizeBytes = new Blob([file.text]).size;
        return { name: file.name, sizeBytes, readText: () => Promise.resolve(file.text) };
      },
    },
  };
}
