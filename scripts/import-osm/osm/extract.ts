import { deserialize, serialize } from 'node:v8';
import type { RegionId } from '@darbak/core/cities';
import { mapValues } from 'es-toolkit';
import type { RegionElements } from './elements';
import { ExtractCollector } from './extract-collector';
import { addMissingArabicNames } from './names';
import { readPbf } from './read-pbf';

/** One file's `RegionElements`, serialized, so that only the thread that compiles a region holds its objects. */
export type Extract = Record<RegionId, Uint8Array>;

export function createExtract(elements: Record<RegionId, RegionElements>): Extract {
  return mapValues(elements, (regionElements) => serialize(regionElements));
}

export async function readExtract(path: string, onProgress: (byteCount: number) => void): Promise<Extract> {
  const collector = new ExtractCollector();
  await readPbf(path, (element) => collector.addElement(element), onProgress);
  return createExtract(collector.elements);
}

/** Joins the lists of overlapping files. An id that an earlier list has is dropped from the later ones. */
function mergeById<Element extends { id: number }>(lists: Element[][]): Element[] {
  return lists.reduce((merged, list) => {
    const knownIds = new Set(merged.map(({ id }) => id));
    return merged.concat(list.filter(({ id }) => !knownIds.has(id)));
  }, []);
}

/** `serializedParts` holds one region's part of each extract. */
export function mergeRegionElements(serializedParts: Uint8Array[]): RegionElements {
  const parts: RegionElements[] = serializedParts.map((part) => deserialize(part));
  return {
    nodes: mergeById(parts.map(({ nodes }) => nodes)),
    ways: addMissingArabicNames(mergeById(parts.map(({ ways }) => ways))),
    areas: mergeById(parts.map(({ areas }) => areas)),
    restrictions: mergeById(parts.map(({ restrictions }) => restrictions)),
  };
}
