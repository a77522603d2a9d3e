import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PlacePhoto } from '../../components/PlacePhoto';
import { usePhotoCredits } from '../../hooks/usePhotoCredits';
import { usePlace, usePlatform } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { ColorSchemeContext, createThemedStyles, spacing } from '../../theme';

/** The viewer is dark in both themes. */
export function PhotoViewerScreen(props: MainScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <PhotoViewerContent {...props} />
    </ColorSchemeContext>
  );
}

function PhotoViewerContent({ route, navigation }: MainScreenProps<'PhotoViewer'>): ReactElement {
  const { placeId, initialIndex } = route.params;
  const { t } = useTranslation(['place', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PhotoViewer } = usePlatform();
  const place = usePlace(placeId);
  const { getCredit, markLoaded } = usePhotoCredits();
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const photos = place?.photos ?? [];

  return (
    <View style={styles.screen}>
      {place && (
        <PhotoViewer
          photos={photos}
          initialIndex={initialIndex}
          renderPhoto={(photo) => (
            <PlacePhoto
              category={place.category}
              path={photo.url}
              onLoad={() => markLoaded(photo)}
              style={styles.photo}
            />
          )}
          onIndexChange={setPhotoIndex}
          onDismiss={() => navigation.goBack()}
        />
      )}
      <View pointerEvents="box-none" style={[styles.header, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon={faXmark}
          label={t('common:actions.close')}
          isFloating
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.caption}>
          <AppText variant="name" role="heading">
            {place?.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getCredit(photos[photoIndex])}
          </AppText>
        </View>
        {photos.length > 1 && (
          <AppText variant="captionStrong" aria-live="polite">
            {t('photos.position', { number: photoIndex + 1, total: photos.length })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  photo: { flex: 1 },
  header: { position: 'absolute', left: spacing.md },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  caption: { flex: 1, gap: 2 },
}));
