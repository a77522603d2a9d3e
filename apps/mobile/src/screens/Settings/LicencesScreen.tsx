import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import licences from './licences.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <ScrollScreen title={t('about.licences')} isGrouped>
      <ListGroup>
        {licences.map(({ name, licence, copyright }) => (
          <ListRow
            key={name}
            label={name}
            description={copyright ? `${licence} · ${copyright}` : licence}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
