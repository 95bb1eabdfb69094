import { router } from 'expo-router';

/** A screen that was opened by a link may have nothing behind it, so that case goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
