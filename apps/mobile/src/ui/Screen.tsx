import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOverlap } from './BottomBar';
import { SCREEN_PADDING } from './theme/metrics';
import { useColors } from './theme/useColors';

/** Keeps a focused field's helper text visible too. */
const FIELD_CLEARANCE = 48;

/** The root of every screen: background, top inset and header. Its child is a `ScreenBody` or a list. */
export function Screen({ header, children }: { header?: ReactNode; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: useColors().background }]}>
      {header}
      {children}
    </View>
  );
}

interface ScreenBodyProps extends Pick<ScrollViewProps, 'refreshControl'> {
  gap?: number;
  /** A `BottomBar`, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Padded content that scrolls, and keeps the focused field clear of the keyboard. */
export function ScreenBody({ gap = 20, footer, refreshControl, children }: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { gap, paddingBottom: SCREEN_PADDING + (footerHeight > 0 ? 0 : insets.bottom) },
        ]}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: keyboardOverlap }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingTop: 8, paddingHorizontal: SCREEN_PADDING },
});
