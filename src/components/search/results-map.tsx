import type { Place } from '@darbak/core/api/search';
import { findNearestCity } from '@darbak/core/cities';
import { getBounds, getBoundsAround, toPosition, type Bounds, type LatLng } from '@darbak/core/geo';
import { createPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import { groupBy, maxBy } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchForm } from '@/hooks/search/use-search-form';
import type { SearchOutcome } from '@/hooks/search/use-search-outcome';
import type { CameraHandle } from '@/services/map';
import { BaseMap } from '../map/base-map';
import { MarkerLayer, type Marker } from '../map/marker-layer';
import { PositionMarker } from '../map/position-marker';
import { Chip } from '../ui/chip';
import { Search } from '../ui/icons';
import { PANEL_OVERLAP } from '../ui/layout';

interface ResultsMapProps {
  form: SearchForm;
  outcome: SearchOutcome;
  /** The height of what covers the top of the map. */
  topInset: number;
  onSelect: (place: Place) => void;
}

const FRAMED_RESULT_COUNT = 6;
const MIN_FRAME_RADIUS_M = 250;
const PIN_HEIGHT = 48;
const PADDING = 32;

/** Two cities in one frame leave no street visible. Of cities with equally many places, the first is taken. */
function selectLargestCityGroup(places: Place[]): Place[] {
  return maxBy(Object.values(groupBy(places, findNearestCity)), ({ length }) => length) ?? [];
}

/** Frames the pasted locations, or else the place that the text names, or else the nearest results and their centre. */
function getFrame({ input, rows }: SearchOutcome, centre: LatLng): Bounds {
  const placeRows = rows.filter((row) => row.type === 'place');
  const places = placeRows.map(({ place }) => place);
  const primaryPlace = placeRows.find(({ isPrimary }) => isPrimary)?.place;
  const searchPoints = primaryPlace ? [primaryPlace] : [...places.slice(0, FRAMED_RESULT_COUNT), centre];
  const points = input.type === 'locations' ? selectLargestCityGroup(places) : searchPoints;
  const { west, south, east, north } = getBoundsAround(points[0], MIN_FRAME_RADIUS_M);
  return getBounds([...points, { lat: south, lng: west }, { lat: north, lng: east }]);
}

export function ResultsMap({ form, outcome, topInset, onSelect }: ResultsMapProps): ReactNode {
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const [pan, setPan] = useState<{ centre: LatLng; searchKey: string }>();
  const { input, rows, searchKey, selectedIndex, selectPin } = outcome;
  const { west, south, east, north } = getFrame(outcome, form.centre);
  const hasRows = rows.length > 0;

  useEffect(() => {
    if (!hasRows) return;
    cameraRef.current?.setCamera({
      bounds: { ne: [east, north], sw: [west, south] },
      padding: {
        paddingTop: topInset + PIN_HEIGHT,
        paddingBottom: PANEL_OVERLAP + PADDING,
        paddingLeft: PADDING,
        paddingRight: PADDING,
      },
      animationDuration: 400,
    });
  }, [west, south, east, north, hasRows, topInset]);

  const markers = rows.flatMap((row, index): Marker[] =>
    row.type === 'place'
      ? [{ id: String(index), point: row.place, image: 'result', opacity: index === selectedIndex ? 0 : 1 }]
      : [],
  );
  const selectedMarkers = markers
    .filter(({ id }) => id === String(selectedIndex))
    .map(({ point }): Marker => ({ point, image: 'destination' }));

  return (
    <View position="absolute" inset={0}>
      <BaseMap
        cameraRef={cameraRef}
        initialCamera={{ centerCoordinate: toPosition(form.centre), zoomLevel: 13 }}
        onCameraRest={(centre, isByUser) => isByUser && setPan({ centre, searchKey })}
        onLongPress={(point) => onSelect(createPinnedPlace(point))}
      >
        <PositionMarker />
        <MarkerLayer id="results" shape="disc" markers={markers} onPress={(id) => selectPin(Number(id))} />
        <MarkerLayer id="selected-result" shape="pin" markers={selectedMarkers} />
      </BaseMap>
      {input.type === 'text' && pan?.searchKey === searchKey && (
        <View position="absolute" top={topInset} alignSelf="center">
          <Chip
            label={t('search.searchThisArea')}
            icon={Search}
            tone="accent"
            isFloating
            onPress={() => form.changeCriteria({ area: pan.centre })}
          />
        </View>
      )}
    </View>
  );
}
