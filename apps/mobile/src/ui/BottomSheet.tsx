import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar, useKeyboardOverlap } from './BottomBar';
import { IconButton } from './IconButton';
import { useCanPresentModal } from './modalQueue';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII, SCREEN_PADDING } from './theme/metrics';
import { MOTION } from './theme/motion';
import { useColors } from './theme/useColors';

interface BottomSheetProps {
  title: string;
  titleVariant?: 'title' | 'headline';
  onClose: () => void;
  /** The content of the sheet's `BottomBar`. */
  footer?: ReactNode;
  /** Gives the sheet its full height and leaves scrolling and padding to a list among `children`. */
  hasList?: boolean;
  children: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;

function SheetModal({
  title,
  titleVariant = 'title',
  onClose,
  footer,
  hasList = false,
  children,
}: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => translateY.set(Math.max(0, translationY)),
    onDeactivate({ translationY }) {
      // `onClose` may keep the sheet open.
      translateY.set(withTiming(0, MOTION.standard));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    },
  });

  useEffect(() => translateY.set(withTiming(0, MOTION.slow)), [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[
          styles.fill,
          { paddingLeft: insets.left, paddingRight: insets.right, backgroundColor: colors.scrim },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-keyboardOverlap}
          style={styles.fill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[!hasList && styles.fill, { minHeight: insets.top + 24 }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, hasList && styles.fill, { backgroundColor: colors.surface }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
                <Row style={styles.header}>
                  <Text role="heading" variant={titleVariant} style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon={X} label="Close" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {hasList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  !footer && { paddingBottom: SCREEN_PADDING + insets.bottom },
                ]}
              >
                {children}
              </ScrollView>
            )}
            {footer && <BottomBar background="surface">{footer}</BottomBar>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Open while it is mounted, except under a screen that a link has opened. It waits for an earlier sheet to close. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const isScreenFocused = useIsFocused();
  // The keyboard of a field behind the sheet would take half of its height.
  useEffect(() => {
    if (isScreenFocused) Keyboard.dismiss();
  }, [isScreenFocused]);
  return useCanPresentModal(isScreenFocused) && <SheetModal {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: RADII.extraLarge,
    borderTopRightRadius: RADII.extraLarge,
  },
  handle: { width: 36, height: 4, marginTop: 8, borderRadius: RADII.full, alignSelf: 'center' },
  header: { paddingTop: 4, paddingLeft: SCREEN_PADDING, paddingRight: 10 },
  content: { gap: 16, paddingTop: 4, paddingBottom: SCREEN_PADDING, paddingHorizontal: SCREEN_PADDING },
});
