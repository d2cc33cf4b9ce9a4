import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useSettledPosition } from '@/hooks/device/use-settled-position';
import { useServices } from '@/hooks/use-services';
import { getTravelHeadingDeg } from '@/lib/location-fix';
import { useDevice } from '@/store/device/use-device';
import { MarkerLayer, type Marker } from './marker-layer';

const COMPASS_STEP_DEG = 5;

/** Points the way that the car is moving, or the way that the phone is facing when it stands still. */
export function PositionMarker(): ReactNode {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const settledPosition = useSettledPosition();
  // A map stays mounted beneath Navigation, where each location would make it draw again.
  const position = useDevice((state) => (isFocused ? state.position : settledPosition));
  const needsCompass = useDevice((state) => state.isForeground && state.position !== null) && isFocused;
  const [compassDeg, setCompassDeg] = useState<number>();

  useEffect(() => {
    if (!needsCompass) return;
    return location.watchCompass((headingDeg) =>
      setCompassDeg(Math.round(headingDeg / COMPASS_STEP_DEG) * COMPASS_STEP_DEG),
    );
  }, [location, needsCompass]);

  const rotationDeg = (position ? getTravelHeadingDeg(position) : undefined) ?? compassDeg;
  const markers: Marker[] = position
    ? [{ point: position, image: rotationDeg === undefined ? 'position' : 'heading', rotationDeg }]
    : [];
  return <MarkerLayer id="position" shape="disc" markers={markers} />;
}
