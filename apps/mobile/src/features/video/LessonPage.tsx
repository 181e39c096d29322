import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '../../ui/AppBar';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';

interface LessonPageProps {
  title?: string;
  subtitle?: string;
  children: ReactNode;
}

/** A `Screen` with a close button, which also clears the side insets of a phone held sideways. */
export function LessonPage({ title, subtitle, children }: LessonPageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <Screen header={<AppBar title={title} subtitle={subtitle} backIcon="close" />}>{children}</Screen>
    </Column>
  );
}
