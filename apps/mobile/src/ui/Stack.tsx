import { Children, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap, alignItems: align, justifyContent: justify, flex }, style]} {...props} />;
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

/** Lays its children out as equal columns, or one above the other at large text sizes. */
export function EqualColumns({ gap = 8, children }: { gap?: number; children: ReactNode }): ReactNode {
  if (useIsLargeText()) return <Column gap={gap}>{children}</Column>;
  return (
    <Row gap={gap} align="flex-start">
      {Children.map(children, (child) => child && <Column flex={1}>{child}</Column>)}
    </Row>
  );
}
