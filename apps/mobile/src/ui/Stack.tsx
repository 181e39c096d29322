import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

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

/** Returns whether the user's text size is too large for two columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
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
