import { router } from 'expo-router';

/** Closes the screens that cover the Editor. A form that is open in the Editor stays open. */
export function returnToEditor(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/');
}
