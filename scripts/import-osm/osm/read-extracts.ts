import { REGION_IDS, type RegionId } from '@darbak/core/cities';
import { zipObject } from 'es-toolkit';
import type { RegionElements } from './elements';
import { addMissingArabicNames } from './names';
import { readPbf } from './read-pbf';
import { RegionCollector } from './region-collector';

/** Joins the lists of overlapping files. An id that an earlier list has is dropped from the later ones. */
function mergeById<Element extends { id: number }>(lists: Element[][]): Element[] {
  return lists.reduce((merged, list) => {
    const knownIds = new Set(merged.map(({ id }) => id));
    return merged.concat(list.filter(({ id }) => !knownIds.has(id)));
  }, []);
}

async function readExtract(path: string, onProgress: (byteCount: number) => void): Promise<RegionElements[]> {
  const collectors = REGION_IDS.map((region) => new RegionCollector(region));
  await readPbf(path, (element) => collectors.forEach((collector) => collector.addElement(element)), onProgress);
  return collectors.map(({ elements }) => elements);
}

export async function readExtracts(
  paths: string[],
  onProgress: (byteCount: number) => void,
): Promise<Record<RegionId, RegionElements>> {
  const extracts: RegionElements[][] = [];
  for (const path of paths) extracts.push(await readExtract(path, onProgress));

  const regionElements = REGION_IDS.map((_, regionIndex): RegionElements => {
    const parts = extracts.map((extract) => extract[regionIndex]);
    return {
      nodes: mergeById(parts.map(({ nodes }) => nodes)),
      ways: addMissingArabicNames(mergeById(parts.map(({ ways }) => ways))),
      areas: mergeById(parts.map(({ areas }) => areas)),
      restrictions: mergeById(parts.map(({ restrictions }) => restrictions)),
    };
  });
  return zipObject([...REGION_IDS], regionElements);
}
