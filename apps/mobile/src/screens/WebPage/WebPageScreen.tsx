import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NO_CONNECTION_ICON } from '../../components/noConnectionIcon';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useLanguage } from '../../hooks/useFormatter';
import { useIsOnline, usePlatform } from '../../hooks/useServices';
import type { MainStackParamList } from '../../navigation/types';
import { createThemedStyles, spacing, useTheme } from '../../theme';

interface WebPageScreenProps {
  route: { params: MainStackParamList['WebPage'] };
}

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '60%', '100%', '90%', '72%'] as const;

export function WebPageScreen({ route }: WebPageScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView, config } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const { page } = route.params;
  const title = t(`webPage.${page}`);
  const isUnavailable = status === 'failed' || (status === 'loading' && !isOnline);

  return (
    <View style={styles.fill}>
      {/* The loaded page has its own heading. */}
      <ScreenHeader title={status === 'loaded' ? undefined : title} />
      {isUnavailable ? (
        <EmptyState
          icon={NO_CONNECTION_ICON}
          title={t('webPage.unavailableTitle')}
          message={t('errors.offline')}
          style={styles.fill}
        >
          <Button size="small" label={t('actions.retry')} onPress={() => setStatus('loading')} />
        </EmptyState>
      ) : (
        <View style={styles.fill}>
          <WebView
            url={`${config.apiUrl}/${page}?lang=${language}&theme=${colorScheme}`}
            title={title}
            backgroundColor={colors.background}
            onLoad={() => setStatus((current) => (current === 'failed' ? current : 'loaded'))}
            onError={() => setStatus('failed')}
          />
          {status === 'loading' && (
            <View
              accessible
              role="progressbar"
              aria-label={t('loading')}
              style={[StyleSheet.absoluteFill, styles.skeleton]}
            >
              <Skeleton width="55%" height={28} />
              {SKELETON_LINE_WIDTHS.map((width, index) => (
                <Skeleton key={index} width={width} height={14} />
              ))}
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  skeleton: { gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.background },
}));
