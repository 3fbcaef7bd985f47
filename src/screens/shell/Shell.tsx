import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ColorsContext, useSystemColors } from '../../ui/theme';
import { CopySheet } from '../pick/CopySheet';
import { Notices } from './Notices';
import { QuestionSheet } from './QuestionSheet';

/** The stack of screens, and what may appear over any of them. */
export function Shell() {
  const colors = useSystemColors();
  return (
    <ColorsContext value={colors}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }} />
      <QuestionSheet />
      <CopySheet />
      <Notices />
    </ColorsContext>
  );
}
