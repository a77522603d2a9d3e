import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  /** The current value, shown at the end of the row. */
  value?: string;
  icon?: IconDefinition;
  onPress?: () => void;
  /** If defined, the row is a radio button. */
  isSelected?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A row of a settings group, a menu or a single-choice list. */
export function ListRow({
  label,
  description,
  value,
  icon,
  onPress,
  isSelected,
  hasChevron = false,
  isDestructive = false,
  trailing,
}: ListRowProps): ReactElement {
  const styles = useStyles();

  const content = (
    <>
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveIconTile]}>
          <Icon icon={icon} size={15} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={isDestructive ? 'error' : 'text'} style={styles.text}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="callout" color="textSecondary" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon icon={faCheck} color="primary" />}
      {hasChevron && <Icon icon={faChevronRight} size={12} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primarySoft,
  },
  destructiveIconTile: { backgroundColor: colors.errorSoft },
  texts: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
}));
