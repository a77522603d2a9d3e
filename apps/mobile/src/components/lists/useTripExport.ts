import { useTranslation } from 'react-i18next';

import type { TripList } from '../../api/types';
import type { Trip } from '../../domain/trip';
import { buildGpx, buildGpxFileName, buildItineraryText } from '../../domain/tripExport';
import { buildNavigationUrl, getDestination } from '../../domain/navigationUrls';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useFeedback, usePlatform, useUserServices } from '../../hooks/useServices';
import { useTripText } from '../../hooks/useTripText';

interface TripExport {
  openRoute(url: string): void;
  shareGpx(): void;
  shareText(): void;
}

export function useTripExport(list: TripList, trip: Trip): TripExport {
  const { t } = useTranslation('lists');
  const { sharing } = usePlatform();
  const { trackUsage } = useUserServices();
  const { showToast } = useFeedback();
  const { formatDate } = useFormatter();
  const text = useTripText();
  const openUrl = useOpenUrl();

  function watchShare(share: Promise<void>): void {
    trackUsage('route_exported');
    share.catch(() => showToast({ message: t('export.failed') }));
  }

  function buildText(): string {
    const stops = trip.stops.flatMap(({ place, ...stop }) => (place ? { ...place, ...stop } : []));
    const departureDate = stops[0]?.schedule?.time.day.isoDate;
    const headingLines = [
      list.name,
      text.describeTrip(trip),
      ...(departureDate ? [formatDate(departureDate, 'full')] : []),
    ];

    return buildItineraryText(headingLines, stops, ({ schedule, leg, ...place }) => [
      ...(schedule ? [text.describeSchedule(schedule)] : []),
      buildNavigationUrl('google', getDestination(place)),
      ...(leg ? [`↓ ${text.describeLeg(leg)}`] : []),
      ...(leg?.crossing ? [t(`leg.${leg.crossing}`)] : []),
    ]);
  }

  return {
    openRoute(url) {
      trackUsage('route_exported');
      openUrl(url);
    },

    shareGpx() {
      const content = buildGpx(list.name, trip.places);
      const fileName = buildGpxFileName(list.name);
      watchShare(sharing.shareFile({ fileName, mimeType: 'application/gpx+xml', content }));
    },

    shareText: () => watchShare(sharing.shareText(buildText())),
  };
}
