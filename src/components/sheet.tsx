import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, motion, radii, spacing } from '../theme';
import { Modal } from './modal';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const ENTER_OFFSET = 240;
const DISMISS_OFFSET = 80;
const slideTiming = {
  duration: motion.slowMs,
  easing: Easing.out(Easing.cubic),
};

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content, for example a `SearchField`. */
  header?: ReactNode;
  /** Keeps the full height while the content changes, for example while searching. */
  isTall?: boolean;
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  header,
  isTall = false,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  // The screen reader's focus starts on the scrim, whose label is only "Close".
  useAnnouncement(title);

  useEffect(() => {
    offset.set(withTiming(0, slideTiming));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, slideTiming));
      if (event.translationY > DISMISS_OFFSET) {
        onClose();
      }
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isTall && styles.tallPanel,
        { marginTop: insets.top + spacing.sm },
        animatedStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.titleArea}>
          <View style={styles.handle} />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.6}
          >
            {title}
          </Text>
        </View>
      </GestureDetector>
      {header ? <View style={styles.header}>{header}</View> : null}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/**
 * A bottom sheet with scrolling content. iOS presents one modal at a time:
 * change the content of an open sheet instead of opening a second one.
 */
export function Sheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Modal
      isVisible={isVisible}
      label={panelProps.title}
      isTransparent
      onClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={() => panelProps.onClose()}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tallPanel: { flex: 1 },
  titleArea: {
    gap: spacing.xl,
    paddingTop: 10,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screenEdge,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingHorizontal: spacing.screenEdge, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.screenEdge },
}));
