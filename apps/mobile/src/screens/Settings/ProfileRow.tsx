import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { User } from '../../api/types';
import { AppText } from '../../components/AppText';
import { getInitials } from '../../components/reviews/AuthorAvatar';
import { createThemedStyles, radii, spacing } from '../../theme';

export function ProfileRow({ user }: { user: User }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="onPrimary" allowFontScaling={false}>
          {getInitials(user.displayName)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="callout" color="textSecondary">
          {user.email}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
