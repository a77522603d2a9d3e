import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../../components/Divider';
import { PlaceRow } from '../../../components/PlaceRow';
import { Sheet } from '../../../components/Sheet';
import { sortByPopularity } from '../../../domain/placeSorting';
import { useCatalogue } from '../../../hooks/useServices';
import { spacing } from '../../../theme';

interface PlacePickerSheetProps {
  /** The sheet is hidden while this is empty. */
  placeIds: string[];
  onPlacePress: (placeId: string) => void;
  onClose: () => void;
}

/** Lists places that share a position, and that no zoom level can therefore separate. */
export function PlacePickerSheet({
  placeIds,
  onPlacePress,
  onClose,
}: PlacePickerSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const placesById = useCatalogue((state) => state.placesById);
  const places = sortByPopularity(placeIds.flatMap((placeId) => placesById.get(placeId) ?? []));

  return (
    <Sheet
      isVisible={places.length > 0}
      title={t('samePosition', { count: places.length })}
      isEdgeToEdge
      onClose={onClose}
    >
      {places.map((place, index) => (
        <Fragment key={place.id}>
          {index > 0 && <Divider inset={spacing.lg} />}
          <PlaceRow place={place} onPress={onPlacePress} />
        </Fragment>
      ))}
    </Sheet>
  );
}
