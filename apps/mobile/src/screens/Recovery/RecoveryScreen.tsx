import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/MessageScreen';
import { usePlatform } from '../../hooks/useServices';

/** Replaces the app after a render error. Restarting mounts the navigator at its first screen. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { lifecycle } = usePlatform();

  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);

  return (
    <MessageScreen>
      <EmptyState icon={faSignsPost} title={t('recovery.title')} message={t('recovery.message')}>
        <Button size="small" label={t('recovery.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </MessageScreen>
  );
}
