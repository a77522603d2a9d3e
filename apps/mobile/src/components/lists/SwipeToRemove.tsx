import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SwipeToRemoveProps {
  label: string;
  onRemove: () => void;
  actionStyle?: StyleProp<ViewStyle>;
  /** Must be opaque, and offer the same action without a swipe. */
  children: ReactNode;
}

export function SwipeToRemove({
  label,
  onRemove,
  actionStyle,
  children,
}: SwipeToRemoveProps): ReactElement {
  const styles = useStyles();

  const renderAction = () => (
    <View aria-hidden style={styles.actionFrame}>
      <Touchable tabIndex={-1} onPress={onRemove} style={[styles.action, actionStyle]}>
        <Icon icon={faTrashCan} color="onError" />
        <AppText variant="captionStrong" color="onError" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable overshootRight={false} renderRightActions={renderAction}>
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actionFrame: { paddingLeft: spacing.sm },
  action: {
    flex: 1,
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.error,
  },
}));
