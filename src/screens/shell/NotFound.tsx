import { useFocusEffect } from 'expo-router';
import { goHome } from './navigation';

/** For a screen whose image or job is gone. */
export function NotFound() {
  useFocusEffect(goHome);
  return null;
}
