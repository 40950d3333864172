import { router } from 'expo-router';

/** Goes to the previous screen, or to Citations when a deep link left none. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
