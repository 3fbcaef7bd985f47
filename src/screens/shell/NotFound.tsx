import { Redirect } from 'expo-router';

export function NotFound() {
  return <Redirect href="/" />;
}
