import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './Stack';
import type { ColorName } from './theme/colors';
import { SCREEN_PADDING } from './theme/metrics';
import { useColors } from './theme/useColors';
import { useIsLargeText } from './useIsLargeText';

const BOTTOM_BAR_PADDING = 12;

interface BottomBarProps {
  /** A full-width line above the action: an error, or the reason why the action is disabled. */
  notice?: ReactNode;
  /** Two lines to the left of the action. */
  summary?: ReactNode;
  background?: ColorName;
  children: ReactNode;
}

/** Returns how much of a `BottomBar` the keyboard may cover: the padding that only the bottom inset needs. */
export function useKeyboardOverlap(): number {
  return Math.max(0, useSafeAreaInsets().bottom - BOTTOM_BAR_PADDING);
}

export function BottomBar({
  notice,
  summary,
  background = 'background',
  children,
}: BottomBarProps): ReactNode {
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, BOTTOM_BAR_PADDING);
  const isLargeText = useIsLargeText();
  return (
    <Column
      gap={8}
      style={[
        styles.bar,
        { paddingBottom, borderTopColor: colors.border, backgroundColor: colors[background] },
      ]}
    >
      {notice}
      {summary && !isLargeText ? (
        <Row gap={12}>
          <Column flex={1}>{summary}</Column>
          {children}
        </Row>
      ) : (
        <>
          {summary}
          {children}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: BOTTOM_BAR_PADDING, paddingHorizontal: SCREEN_PADDING, borderTopWidth: 1 },
});
