import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColors } from '../../ui/theme';
import { CopySheet } from '../pick/CopySheet';
import { Notices } from './Notices';
import { QuestionSheet } from './QuestionSheet';

/** The stack of screens, and what may appear over any of them. */
export function Shell() {
  const colors = useColors();
  return (
    <>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
      <QuestionSheet />
      <CopySheet />
      <Notices />
    </>
  );
}
