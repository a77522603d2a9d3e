import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../hooks/useServices';
import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Removes the side padding, for ListRow children. */
  isEdgeToEdge?: boolean;
  /** Slides the panel out and hides it from assistive technology. */
  isClosing?: boolean;
  children: ReactNode;
}

export const SHEET_ANIMATION = { duration: 220 };

/** A modal bottom sheet that fills its parent. Use it as a route's root; elsewhere use Sheet. */
export function SheetPanel({
  title,
  onClose,
  isEdgeToEdge = false,
  isClosing = false,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { feedbackStore } = useServices();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // An earlier toast would cover the sheet's rows.
  useEffect(() => feedbackStore.getState().dismissToast(), [feedbackStore]);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
      return undefined;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isClosing, onClose]);

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-label={title}
      aria-hidden={isClosing}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View pointerEvents="box-none" style={styles.fill}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={SHEET_ANIMATION}
            topInset={insets.top + spacing.lg}
            enablePanDownToClose
            android_keyboardInputMode="adjustResize"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={isClosing ? undefined : onClose}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
            >
              <View style={styles.header}>
                <AppText variant="heading" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                <IconButton
                  icon={faXmark}
                  color="textSecondary"
                  label={t('actions.close')}
                  onPress={onClose}
                />
              </View>
              <View style={!isEdgeToEdge && styles.content}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
