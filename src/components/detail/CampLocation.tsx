import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPrimaryActivity, type Camp } from '@sunweeks/domain/camp';
import { formatDistance, getDistanceMiles } from '@sunweeks/domain/distance';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../store/selectors/documentSelectors';
import { colors, radii, spacing, statusColors } from '../../theme';
import { ActivityPin } from '../camp/ActivityPin';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const STREET_ZOOM = 12;
const TOWN_ZOOM = 9;

function CampMap({ camp }: { camp: Camp }): ReactElement {
  const { MapView } = useServices();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);
  const { lat, lng } = camp;
  const zoom = camp.is_location_approximate ? TOWN_ZOOM : STREET_ZOOM;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  if (isUnavailable) {
    return (
      <View style={styles.unavailableMap}>
        <Icon name="map-outline" size={26} color={colors.secondaryText} />
        <AppText variant="caption" color={colors.secondaryText}>
          Map unavailable
        </AppText>
      </View>
    );
  }
  const marker = {
    key: camp.id,
    coordinates: camera.center,
    element: <ActivityPin activity={getPrimaryActivity(camp)} />,
  };
  return (
    <MapView
      camera={camera}
      markers={[marker]}
      isInteractive={false}
      onUnavailable={markUnavailable}
    />
  );
}

export function CampLocation({ camp }: { camp: Camp }): ReactElement {
  const profile = useAppSelector(selectProfile);
  const townLine = [camp.town, `${camp.state} ${camp.zip}`.trim()].filter(Boolean).join(', ');
  const distanceLine =
    profile &&
    `${formatDistance(getDistanceMiles(profile, camp), camp.is_location_approximate)} from ${profile.zip}`;
  const [firstLine, ...otherLines] = [camp.address, townLine, distanceLine].filter(Boolean);

  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <CampMap camp={camp} />
      </View>
      <View style={styles.address}>
        <AppText variant="cardTitle" selectable>
          {firstLine}
        </AppText>
        <AppText variant="metadata" color={colors.secondaryText} selectable>
          {otherLines.join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  // Large enough for the Mapbox logo and attribution button below the pin.
  map: { width: 136, minHeight: 104 },
  unavailableMap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: statusColors.neutral.background,
  },
  address: { flex: 1, justifyContent: 'center', gap: 2, padding: spacing.md },
});
