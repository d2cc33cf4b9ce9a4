import type { MapService } from '@/services/map';
import type { LineLayerStyle } from '@rnmapbox/maps';
import { chunk, kebabCase } from 'es-toolkit';
import type { FilterSpecification, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, type ComponentProps } from 'react';
import { useStyledMap } from './map-host';
import { mountedMaps } from './map-view';

type LayerProps = Omit<ComponentProps<MapService['LineLayer']>, 'style'> & { style?: object };

const PAINT_PROPERTY = /^(line-(?!cap|join)|icon-opacity|text-color)/;

function setStyleProperty(map: MapLibreMap, layerId: string, name: string, value: unknown): void {
  if (PAINT_PROPERTY.test(name)) map.setPaintProperty(layerId, name as never, value as never);
  else map.setLayoutProperty(layerId, name as never, value as never);
}

function useLayer(type: 'line' | 'symbol', { id, sourceID = '', belowLayerID, filter, style }: LayerProps): void {
  const map = useStyledMap();
  useEffect(() => {
    if (!map) return;
    map.addLayer({ id, type, source: sourceID } as LayerSpecification, belowLayerID);
    return () => void (mountedMaps.has(map) && map.getLayer(id) && map.removeLayer(id));
  }, [belowLayerID, id, map, sourceID, type]);

  useEffect(() => void map?.setFilter(id, filter as FilterSpecification | undefined), [filter, id, map]);

  useEffect(() => {
    if (!map) return;
    for (const [name, value] of Object.entries(style ?? {})) setStyleProperty(map, id, kebabCase(name), value);
  }, [id, map, style]);
}

/** MapLibre has no `line-trim-offset`, so the trimmed part becomes a transparent step of the gradient. */
function replaceTrimOffset({ lineTrimOffset, ...style }: LineLayerStyle): object {
  if (!lineTrimOffset) return style;
  const trimEnd = lineTrimOffset[1] as number;
  const [, , firstColor, ...flatStops] = style.lineGradient as unknown as unknown[];
  const stops = chunk(flatStops, 2) as [number, string][];
  const colorAtTrimEnd = stops.findLast(([progress]) => progress <= trimEnd)?.[1] ?? firstColor;
  const laterStops = stops.filter(([progress]) => progress > trimEnd).flat();
  return { ...style, lineGradient: ['step', ['line-progress'], 'transparent', trimEnd, colorAtTrimEnd, ...laterStops] };
}

export function LineLayer(props: ComponentProps<MapService['LineLayer']>): null {
  useLayer('line', { ...props, style: replaceTrimOffset(props.style ?? {}) });
  return null;
}

export function SymbolLayer(props: ComponentProps<MapService['SymbolLayer']>): null {
  useLayer('symbol', props);
  return null;
}
