import { router } from 'expo-router';

/** `navigate` does not stack a screen twice on a double tap. */
export const open = (path: string) => router.navigate(path);

export const goHome = () => router.dismissTo('/');

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** For the start of a job: Back then leads home, not through the steps that led here. */
export function openFromHome(path: string): void {
  goHome();
  router.push(path);
}
