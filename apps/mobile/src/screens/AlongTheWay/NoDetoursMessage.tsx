import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MAX_ADDED_MINUTES } from '../../domain/alongTheWay';
import { EMPTY_FILTERS } from '../../domain/placeFilters';
import { useExplore } from '../../hooks/useExplore';

/** `isFiltered` means that the route has places near it, but the filters exclude them all. */
export function NoDetoursMessage({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation('lists');
  const setFilters = useExplore((state) => state.setFilters);

  return isFiltered ? (
    <EmptyState icon={faFilter} title={t('alongTheWay.noMatches')}>
      <Button
        size="small"
        variant="secondary"
        label={t('alongTheWay.clearFilters')}
        onPress={() => setFilters(EMPTY_FILTERS)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={faRoute}
      title={t('alongTheWay.emptyTitle')}
      message={t('alongTheWay.emptyMessage', { minutes: MAX_ADDED_MINUTES })}
    />
  );
}
