import { faAlignLeft } from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripList } from '../../api/types';
import type { Trip } from '../../domain/trip';
import { buildGoogleMapsSections, MAX_STOPS_PER_ROUTE } from '../../domain/tripExport';
import { useListActions } from '../../hooks/useListActions';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ListNameForm } from './ListNameForm';
import { useListNameForm } from './useListNameForm';
import { useTripExport } from './useTripExport';

// Google Maps in a mobile browser takes an origin, three waypoints and a destination.
const MAX_BROWSER_STOP_COUNT = 5;

interface ListMenuProps {
  list: TripList;
  trip: Trip;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The sheet that exports, renames or deletes a list, with the sheets that follow from it. */
export function ListMenu({
  list,
  trip,
  isVisible,
  onClose,
  onDeleted,
}: ListMenuProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const { editList, deleteList } = useListActions();
  const { openRoute, shareGpx, shareText } = useTripExport(list, trip);
  const nameForm = useListNameForm(list.name);
  const [nextSheet, setNextSheet] = useState<'rename' | 'sections' | null>(null);
  const sections = buildGoogleMapsSections(trip.places);
  const [firstSection] = sections;

  function closeBefore(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function handleRename(name: string): void {
    setNextSheet(null);
    if (name !== list.name) {
      editList(list.id, { type: 'rename', name });
    }
  }

  function handleDelete(): void {
    onDeleted?.();
    deleteList(list);
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={list.name} onClose={onClose} isEdgeToEdge>
        {firstSection && (
          <ListRow
            icon={faMapLocationDot}
            label={t('export.googleMaps')}
            description={
              trip.places.length > MAX_BROWSER_STOP_COUNT ? t('export.appNote') : undefined
            }
            hasChevron={sections.length > 1}
            onPress={closeBefore(() =>
              sections.length > 1 ? setNextSheet('sections') : openRoute(firstSection.url),
            )}
          />
        )}
        {trip.places.length > 0 && (
          <>
            <ListRow icon={faAlignLeft} label={t('export.text')} onPress={closeBefore(shareText)} />
            <ListRow
              icon={faFileExport}
              label={t('export.gpx')}
              description={t('export.gpxNote')}
              onPress={closeBefore(shareGpx)}
            />
          </>
        )}
        <ListRow
          icon={faPen}
          label={t('menu.rename')}
          onPress={closeBefore(() => setNextSheet('rename'))}
        />
        <ListRow
          icon={faTrashCan}
          label={t('menu.delete')}
          isDestructive
          onPress={closeBefore(handleDelete)}
        />
      </Sheet>

      <Sheet
        isVisible={nextSheet === 'rename'}
        title={t('menu.rename')}
        onClose={() => setNextSheet(null)}
      >
        <ListNameForm
          form={nameForm}
          listId={list.id}
          submitLabel={t('common:actions.save')}
          onSubmit={handleRename}
        />
      </Sheet>

      <Sheet
        isVisible={nextSheet === 'sections'}
        title={t('export.googleMaps')}
        onClose={() => setNextSheet(null)}
        isEdgeToEdge
      >
        <AppText variant="callout" color="textSecondary" style={styles.note}>
          {t('export.sectionsNote', { max: MAX_STOPS_PER_ROUTE })}
        </AppText>
        {sections.map(({ firstStopIndex, lastStopIndex, url }) => (
          <ListRow
            key={firstStopIndex}
            icon={faMapLocationDot}
            label={t('export.section', { first: firstStopIndex + 1, last: lastStopIndex + 1 })}
            description={`${trip.places[firstStopIndex]?.name} – ${trip.places[lastStopIndex]?.name}`}
            onPress={() => openRoute(url)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
