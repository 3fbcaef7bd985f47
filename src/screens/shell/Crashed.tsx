import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '../../ui/Button';
import { ProblemCallout } from '../../ui/Callout';
import { Fill } from '../../ui/layout';
import { SPACE } from '../../ui/theme';

/** Shown if a screen fails to draw. The stores, and any work under way, are not touched. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  return (
    <Fill style={{ justifyContent: 'center', padding: SPACE.l }}>
      <ProblemCallout reason={{ code: 'unexpected' }}>
        <Button kind="main" label="أعد المحاولة" onPress={retry} />
      </ProblemCallout>
    </Fill>
  );
}
