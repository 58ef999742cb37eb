import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** One of the two is called when the sheet has closed. */
export type ExitHandlers = { onDismiss: () => void; onOpenEditor: () => void };

type ActivatorExit = {
  isOpen: boolean;
  dismiss: () => void;
  openEditor: () => void;
  /** For the end of the sheet's closing animation. */
  finishExit: () => void;
};

export function useActivatorExit(handlers: ExitHandlers): ActivatorExit {
  const [handlerName, setHandlerName] = useState<keyof ExitHandlers | null>(null);
  const isOpen = handlerName === null;

  function finishExit(): void {
    if (handlerName) handlers[handlerName]();
  }

  const finishIfInBackground = useEffectEvent((state: string) => {
    if (state === 'background') finishExit();
  });

  // A profile can open an app or lock the device. Android then suspends the animation's timer,
  // which would otherwise close the window at its next launch.
  useEffect(() => {
    if (isOpen) return;
    finishIfInBackground(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) =>
      finishIfInBackground(state),
    );
    return () => subscription.remove();
  }, [isOpen]);

  return {
    isOpen,
    dismiss: () => setHandlerName('onDismiss'),
    openEditor: () => setHandlerName('onOpenEditor'),
    finishExit,
  };
}
