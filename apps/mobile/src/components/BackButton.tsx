import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={faChevronLeft}
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
      isFloating={isFloating}
    />
  );
}
