import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title?: string;
  trailing?: ReactNode;
}

/** The bar of a pushed screen: a back button and a centered title, below the status bar. */
export function ScreenHeader({ title, trailing }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <BackButton />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="name" role="heading" numberOfLines={2} isCentered>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE },
});
