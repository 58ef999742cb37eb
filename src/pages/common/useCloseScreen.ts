import { router, useNavigation } from 'expo-router';

/** Returns a function that goes back, or to the Editor when there is nothing to go back to. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    // A repeated call, as after a double tap, must not close the next screen too.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
