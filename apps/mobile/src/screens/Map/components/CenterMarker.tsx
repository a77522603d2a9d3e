import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useExplore } from '../../../hooks/useExplore';
import type { MapPadding } from '../../../platform/map';
import { useNearbyOrigin } from '../hooks/useNearbyOrigin';

/** Marks the map center while distances are measured from it. */
export function CenterMarker({ padding }: { padding: MapPadding }): ReactElement | null {
  const origin = useNearbyOrigin();
  const tab = useExplore((state) => state.tab);

  if (origin.type !== 'mapCenter' || tab === 'popular') {
    return null;
  }

  return (
    <View style={[styles.container, padding]}>
      <Icon icon={faPlus} size={14} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
