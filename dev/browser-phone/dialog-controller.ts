import type { PickedContact } from '@/ports/pickers';
import type { Unsubscribe } from '@/ports/unsubscribe';

/** What each system dialog returns; null is "cancelled". */
export type DialogAnswers = {
  pickTime: string | null;
  pickSound: string | null;
  pickContact: PickedContact | null;
  pickImage: string | null;
  scanNfcTag: string | null;
  pickFile: { name: string; text: string } | null;
  saveFile: true | null;
  shareFile: true | null;
};

export type DialogKind = keyof DialogAnswers;

export type OpenDialog<Kinds extends DialogKind = DialogKind> = {
  [Kind in Kinds]: {
    kind: Kind;
    /** The initial time, the current sound's URI or the file's name. */
    argument: string | null;
    submit: (answer: DialogAnswers[Kind] | null) => void;
  };
}[Kinds];

export type DialogController = {
  /** Takes a queued answer of this kind, or else shows the dialog and waits for the owner. */
  requestAnswer: <Kind extends DialogKind>(
    kind: Kind,
    argument?: string | null,
    signal?: AbortSignal,
  ) => Promise<DialogAnswers[Kind] | null>;
  queueAnswer: <Kind extends DialogKind>(kind: Kind, answer: DialogAnswers[Kind]) => void;
  getOpenDialog: () => OpenDialog | null;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createDialogController(): DialogController {
  const queuedAnswers: { [Kind in DialogKind]: DialogAnswers[Kind][] } = {
    pickTime: [],
    pickSound: [],
    pickContact: [],
    pickImage: [],
    scanNfcTag: [],
    pickFile: [],
    saveFile: [],
    shareFile: [],
  };
  const listeners = new Set<() => void>();
  let openDialog: OpenDialog | null = null;

  function setOpenDialog(dialog: OpenDialog | null): void {
    openDialog = dialog;
    for (const listener of listeners) listener();
  }

  return {
    requestAnswer(kind, argument = null, signal) {
      const queuedAnswer = queuedAnswers[kind].shift();
      if (queuedAnswer !== undefined) return Promise.resolve(queuedAnswer);
      return new Promise((resolve) => {
        const cancel = (): void => submit(null);
        const submit = (answer: DialogAnswers[typeof kind] | null): void => {
          signal?.removeEventListener('abort', cancel);
          setOpenDialog(null);
          resolve(answer);
        };
        signal?.addEventListener('abort', cancel);
        setOpenDialog({ kind, argument, submit } as OpenDialog);
      });
    },
    queueAnswer: (kind, answer) => void queuedAnswers[kind].push(answer),
    getOpenDialog: () => openDialog,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
