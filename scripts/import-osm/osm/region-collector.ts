import { CITIES, listRegionCities, type RegionId } from '@darbak/core/cities';
import { isInBounds, type Bounds } from '@darbak/core/geo';
import { findFloorIndex } from '@darbak/core/path';
import { compact } from 'es-toolkit';
import { getPlaceKind } from '../places/place-tags';
import type { OsmNode, OsmRelation, RegionElements, Tags } from './elements';
import type { PbfElement } from './read-pbf';

/** Roads are kept about 2 km beyond the bounds, so that interchanges on the boundary stay whole. */
const MARGIN_DEG = 0.02;

function addMargin({ west, south, east, north }: Bounds): Bounds {
  return { west: west - MARGIN_DEG, south: south - MARGIN_DEG, east: east + MARGIN_DEG, north: north + MARGIN_DEG };
}

function isUsedByCompiler(tags: Tags): boolean {
  return tags.highway !== undefined || tags.natural === 'coastline' || getPlaceKind(tags) !== null;
}

/** Splits a way wherever it leaves the region, so that no straight line replaces the missing part. */
function splitAtGaps(nodes: (OsmNode | undefined)[]): OsmNode[][] {
  const parts: OsmNode[][] = [[]];
  for (const node of nodes) {
    if (node) parts[parts.length - 1].push(node);
    else parts.push([]);
  }
  return parts.filter((part) => part.length >= 2);
}

/** Keeps the elements of one file that lie in one region. Its memory use depends on the region, not on the file. */
export class RegionCollector {
  readonly elements: RegionElements = { nodes: [], ways: [], areas: [], restrictions: [] };
  private readonly bounds: Bounds[];
  private readonly nodeIds: number[] = [];
  private readonly nodeLats: number[] = [];
  private readonly nodeLngs: number[] = [];
  private readonly nodeIdsByWay = new Map<number, number[]>();

  constructor(region: RegionId) {
    this.bounds = listRegionCities(region).map((city) => addMargin(CITIES[city].bounds));
  }

  addElement(element: PbfElement): void {
    if (element.type === 'node') this.addNode({ id: element.id, lat: element.lat, lng: element.lon }, element.tags);
    if (element.type === 'way') this.addWay(element.id, element.refs, element.tags ?? {});
    if (element.type === 'relation') this.addRelation({ ...element, tags: element.tags ?? {} });
  }

  private addNode(node: OsmNode, tags: Tags | undefined): void {
    if (!this.bounds.some((bounds) => isInBounds(node, bounds))) return;
    if (node.id < (this.nodeIds.at(-1) ?? -Infinity)) {
      throw new Error(`node ${node.id} is out of order; sort the file with "osmium sort"`);
    }
    this.nodeIds.push(node.id);
    this.nodeLats.push(node.lat);
    this.nodeLngs.push(node.lng);
    if (tags && (tags.barrier || isUsedByCompiler(tags))) this.elements.nodes.push({ ...node, tags });
  }

  private findNode(id: number): OsmNode | undefined {
    const index = findFloorIndex(this.nodeIds, id);
    return this.nodeIds[index] === id ? { id, lat: this.nodeLats[index], lng: this.nodeLngs[index] } : undefined;
  }

  private addWay(id: number, nodeIds: number[], tags: Tags): void {
    const isUsed = isUsedByCompiler(tags);
    const canOutlineArea = !tags.building;
    if (!isUsed && !canOutlineArea) return;
    const nodes = nodeIds.map((nodeId) => this.findNode(nodeId));
    if (!nodes.some(Boolean)) return;
    if (canOutlineArea) this.nodeIdsByWay.set(id, nodeIds);
    if (isUsed) this.elements.ways.push(...splitAtGaps(nodes).map((part) => ({ id, tags, nodes: part })));
  }

  private addRelation(relation: OsmRelation): void {
    const { id, tags } = relation;
    const wayMembers = relation.members.filter(({ type, ref }) => type === 'way' && this.nodeIdsByWay.has(ref));
    if (wayMembers.length === 0) return;
    if (tags.type?.startsWith('restriction')) this.elements.restrictions.push(relation);

    const outerMembers = wayMembers.filter(({ role }) => role === 'outer');
    if (outerMembers.length === 0 || getPlaceKind(tags) === null) return;
    const outerWays = outerMembers.map(({ ref }) =>
      compact((this.nodeIdsByWay.get(ref) ?? []).map((nodeId) => this.findNode(nodeId))),
    );
    this.elements.areas.push({ id, tags, outerWays });
  }
}
