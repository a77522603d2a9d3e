import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { AppText } from '../AppText';

export const AVATAR_SIZE = 40;

export function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).map((word) => [...word][0] ?? '');

  return firstLetters.slice(0, 2).join('').toUpperCase();
}

export function AuthorAvatar({
  name,
  isOwn = false,
}: {
  name: string;
  isOwn?: boolean;
}): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.avatar, isOwn && styles.ownAvatar]}>
      <AppText
        variant="captionStrong"
        color={isOwn ? 'onPrimary' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  ownAvatar: { backgroundColor: colors.primary },
}));
