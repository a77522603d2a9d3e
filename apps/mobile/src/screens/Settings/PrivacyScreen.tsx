import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Switch } from 'react-native';

import { FormError } from '../../components/FormError';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSettings, useUserServices } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { useTheme } from '../../theme';

export function PrivacyScreen({ navigation }: MainScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  const { account } = useUserServices();
  const { preferences, changePreferences } = useSettings((state) => state);
  const getErrorMessage = useErrorMessage();
  const dataExport = useMutation({ mutationFn: account.exportData });

  return (
    <ScrollScreen title={t('privacy.title')} isGrouped>
      <ListGroup footer={t('privacy.shareUsageNote')}>
        <ListRow
          label={t('privacy.shareUsage')}
          icon={faChartSimple}
          trailing={
            <Switch
              aria-label={t('privacy.shareUsage')}
              value={preferences.shareUsage}
              onValueChange={(shareUsage) => changePreferences({ shareUsage })}
              trackColor={{ false: colors.handle, true: colors.primary }}
              thumbColor={colors.onPhoto}
            />
          }
        />
      </ListGroup>
      <ListGroup footer={t('privacy.locationNote')}>
        <ListRow
          label={t('common:webPage.privacy')}
          icon={faFileLines}
          hasChevron
          onPress={() => navigation.navigate('WebPage', { page: 'privacy' })}
        />
        <ListRow
          label={t('privacy.download')}
          description={t('privacy.downloadNote')}
          icon={faDownload}
          onPress={() => !dataExport.isPending && dataExport.mutate()}
          trailing={
            dataExport.isPending && (
              <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
            )
          }
        />
      </ListGroup>
      <FormError message={dataExport.isError ? getErrorMessage(dataExport.error) : undefined} />
      <ListGroup>
        <ListRow
          label={t('deleteAccount.title')}
          icon={faTrashCan}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
