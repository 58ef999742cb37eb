import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { useCloseScreen } from './useCloseScreen';

type LeaveGuard = { guardDialog: ReactElement; closeWithoutAsking: () => void };

/** While `isDirty`, asks before any navigation action removes the screen. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // The navigator does not report an intercepted action again when it is dispatched a second time.
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function closeWithoutAsking(): void {
    isLeaveAllowedRef.current = true;
    closeScreen();
  }

  const guardDialog = (
    <DiscardDialog
      isOpen={blockedAction !== null}
      onDiscard={discardChanges}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
  return { guardDialog, closeWithoutAsking };
}
