import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Divider } from './Divider';
import { FrostedBackground } from './FrostedBackground';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A frosted card of rows divided by hairlines. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.note}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        <FrostedBackground />
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider inset={spacing.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.lg },
  card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.elevated },
}));
