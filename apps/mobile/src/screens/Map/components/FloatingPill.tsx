import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconDefinition } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../../theme';

interface FloatingPillProps {
  icon: IconDefinition;
  label: string;
  position: Pick<ViewStyle, 'top' | 'bottom'>;
  onPress: () => void;
}

/** A horizontally centered button above the map or the list. */
export function FloatingPill({ icon, label, position, onPress }: FloatingPillProps): ReactElement {
  const styles = useStyles();

  return (
    <View pointerEvents="box-none" style={[styles.container, position]}>
      <Touchable onPress={onPress} style={styles.target}>
        <View style={styles.pill}>
          <Icon icon={icon} size={13} color="background" />
          <AppText variant="captionStrong" color="background" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
