import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';
import { PREVIEW_SERVER_URL } from '../addresses';

export const LABEL_LAYER_ID = 'street-names';

const PALETTES = {
  light: { land: '#ECEBE8', sea: '#C5D8E8', street: '#FFFFFF', label: '#6B6A78', district: '#55546A' },
  dark: { land: '#15151C', sea: '#0C1A2A', street: '#2E2E3B', label: '#9695A8', district: '#B9B8CC' },
};
export const FONT_NAME = 'IBM Plex Sans Arabic';

function getStreetWidth(width: number): ExpressionSpecification {
  return ['*', width, ['step', ['get', 'rank'], 1.8, 2, 1.5, 4, 1.1, 5, 0.6, 6, 0.35]];
}

export function createBasemapStyle(themeName: keyof typeof PALETTES): StyleSpecification {
  const palette = PALETTES[themeName];
  const halo = { 'text-halo-color': palette.land, 'text-halo-width': 1.6 };
  return {
    version: 8,
    'font-faces': { [FONT_NAME]: `${PREVIEW_SERVER_URL}/fonts/500Medium/IBMPlexSansArabic_500Medium.ttf` },
    sources: {
      streets: {
        type: 'vector',
        tiles: [`${PREVIEW_SERVER_URL}/basemap/streets/{z}/{x}/{y}`],
        minzoom: 7,
        maxzoom: 14,
      },
      overlay: { type: 'geojson', data: `${PREVIEW_SERVER_URL}/basemap/overlay.json` },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      {
        id: 'sea',
        type: 'fill',
        source: 'overlay',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': palette.sea },
      },
      {
        id: 'streets',
        type: 'line',
        source: 'streets',
        'source-layer': 'streets',
        paint: {
          'line-color': palette.street,
          'line-width': [
            'interpolate',
            ['exponential', 1.5],
            ['zoom'],
            10,
            getStreetWidth(0.7),
            18,
            getStreetWidth(24),
          ],
        },
      },
      {
        id: LABEL_LAYER_ID,
        type: 'symbol',
        source: 'streets',
        'source-layer': 'streets',
        minzoom: 13,
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': [FONT_NAME],
          'text-size': 11,
        },
        paint: { 'text-color': palette.label, ...halo },
      },
      {
        id: 'districts',
        type: 'symbol',
        source: 'overlay',
        minzoom: 9.5,
        maxzoom: 15.5,
        filter: ['has', 'name'],
        layout: { 'text-field': ['get', 'name'], 'text-font': [FONT_NAME], 'text-size': 12, 'text-padding': 14 },
        paint: { 'text-color': palette.district, ...halo },
      },
    ],
  };
}
