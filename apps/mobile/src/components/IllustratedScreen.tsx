import type { ReactElement, ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import dayScene from '../assets/images/signIn.jpg';
import nightScene from '../assets/images/signInDark.jpg';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { BRAND_MARK_SIZE, BrandMark } from './BrandMark';
import { KEYBOARD_CLEARANCE } from './ScrollScreen';

interface IllustratedScreenProps {
  title: string;
  subtitle: string;
  hasBackButton?: boolean;
  /** Uses the large title of the brand name. */
  isBrandTitle?: boolean;
  children: ReactNode;
}

// The illustration takes the height that the sign-in form leaves, within these bounds.
const FORM_HEIGHT = 470;
const MIN_SCENE_HEIGHT = 130;
const MAX_SCENE_HEIGHT = 380;

/** The layout of the account screens: a form on a panel below the lake illustration. */
export function IllustratedScreen({
  title,
  subtitle,
  hasBackButton = false,
  isBrandTitle = false,
  children,
}: IllustratedScreenProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - FORM_HEIGHT - insets.bottom;
  const sceneHeight = Math.min(Math.max(freeHeight, MIN_SCENE_HEIGHT), MAX_SCENE_HEIGHT);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View aria-hidden>
          <Image
            source={colorScheme === 'dark' ? nightScene : dayScene}
            resizeMode="cover"
            style={[styles.scene, { height: sceneHeight }]}
          />
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.mark}>
            <BrandMark />
          </View>
          <View style={styles.titles}>
            <AppText variant={isBrandTitle ? 'largeTitle' : 'title'} role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="callout" color="textSecondary" isCentered>
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {hasBackButton && (
        <View style={[styles.backButton, { top: insets.top + spacing.sm }]}>
          <BackButton isFloating />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scene: { width: '100%' },
  panel: {
    gap: spacing.md,
    marginTop: -radii.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  mark: { marginTop: -BRAND_MARK_SIZE / 2 },
  titles: { gap: 2, marginBottom: spacing.sm },
  backButton: { position: 'absolute', left: spacing.lg },
}));
