import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  /** The buttons that say what to do next, in the small size. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Stands in for content that is empty, failed or unavailable. */
export function EmptyState({
  icon,
  title,
  message,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.container, style]}>
      <View style={styles.badge}>
        <Icon icon={icon} size={26} color="primary" />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="callout" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: spacing.xl },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  actions: { minWidth: 160, gap: spacing.sm, marginTop: spacing.md },
}));
