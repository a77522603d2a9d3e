import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useExplore } from '../hooks/useExplore';
import { MIN_TOUCH_SIZE, spacing } from '../theme';

interface ListSummaryProps {
  summary: string;
  onFilterPress: () => void;
}

export function ListSummary({ summary, onFilterPress }: ListSummaryProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const categories = useExplore((state) => state.filters.categories);

  function getFilterLabel(): string {
    const [firstCategory] = categories;

    if (firstCategory === undefined) {
      return t('categoryFilter.all');
    }

    return categories.length === 1
      ? t(`common:categories.${firstCategory}`)
      : t('categoryFilter.selected', { count: categories.length });
  }

  return (
    <View style={styles.line}>
      <AppText variant="caption" color="textSecondary" aria-live="polite" style={styles.summary}>
        {summary}
      </AppText>
      <Touchable onPress={onFilterPress} style={styles.filterButton}>
        <AppText variant="captionStrong" color="primary" numberOfLines={1}>
          {getFilterLabel()}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // The first row's own padding supplies the gap.
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: { flex: 1, paddingVertical: spacing.sm },
  filterButton: { maxWidth: '45%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
