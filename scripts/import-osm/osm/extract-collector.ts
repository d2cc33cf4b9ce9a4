import { CITIES, REGION_IDS, type RegionId } from '@darbak/core/cities';
import { expandBounds, isInBounds, type LatLng } from '@darbak/core/geo';
import { findFloorIndex } from '@darbak/core/path';
import { compact, zipObject } from 'es-toolkit';
import { getPlaceKind } from '../places/place-tags';
import { isAircraftArea } from '../roads/airside';
import { parseNodeControl } from '../roads/node-controls';
import type { OsmNode, OsmRelation, RegionElements, Tags } from './elements';
import type { PbfElement } from './read-pbf';

/** Roads are kept about 2 km beyond the bounds, so that interchanges on the boundary stay whole. */
const MARGIN_DEG = 0.02;

const CITY_AREAS = Object.values(CITIES).map(({ region, bounds }) => ({
  region,
  bounds: expandBounds(bounds, MARGIN_DEG),
}));

function isUsedByCompiler(tags: Tags): boolean {
  return (
    tags.highway !== undefined || tags.natural === 'coastline' || isAircraftArea(tags) || getPlaceKind(tags) !== null
  );
}

/** Splits a way wherever it leaves the cities, so that no straight line replaces the missing part. */
function splitAtGaps(nodes: (OsmNode | undefined)[]): OsmNode[][] {
  const parts: OsmNode[][] = [];
  let startIndex = 0;
  for (let index = 0; index <= nodes.length; index++) {
    if (nodes[index]) continue;
    if (index - startIndex >= 2) parts.push(nodes.slice(startIndex, index) as OsmNode[]);
    startIndex = index + 1;
  }
  return parts;
}

/** Keeps the elements of one file that lie in the cities. Its memory use depends on the cities, not on the file. */
export class ExtractCollector {
  readonly elements: Record<RegionId, RegionElements> = zipObject(
    [...REGION_IDS],
    REGION_IDS.map(() => ({ nodes: [], ways: [], areas: [], restrictions: [] })),
  );
  private readonly nodeIds: number[] = [];
  private readonly nodeLats: number[] = [];
  private readonly nodeLngs: number[] = [];
  private readonly nodeIdsByWay = new Map<number, number[]>();

  addElement(element: PbfElement): void {
    if (element.type === 'node') this.addNode({ id: element.id, lat: element.lat, lng: element.lon }, element.tags);
    if (element.type === 'way') this.addWay(element.id, element.refs, element.tags ?? {});
    if (element.type === 'relation') this.addRelation({ ...element, tags: element.tags ?? {} });
  }

  private findRegionElements(point: LatLng): RegionElements | undefined {
    const area = CITY_AREAS.find(({ bounds }) => isInBounds(point, bounds));
    return area && this.elements[area.region];
  }

  private findNode(id: number): OsmNode | undefined {
    const index = findFloorIndex(this.nodeIds, id);
    return this.nodeIds[index] === id ? { id, lat: this.nodeLats[index], lng: this.nodeLngs[index] } : undefined;
  }

  private listWayNodes(wayId: number): OsmNode[] {
    return compact((this.nodeIdsByWay.get(wayId) ?? []).map((nodeId) => this.findNode(nodeId)));
  }

  private addNode(node: OsmNode, tags: Tags | undefined): void {
    const elements = this.findRegionElements(node);
    if (!elements) return;
    if (node.id < (this.nodeIds.at(-1) ?? -Infinity)) {
      throw new Error(`node ${node.id} is out of order; sort the file with "osmium sort"`);
    }
    this.nodeIds.push(node.id);
    this.nodeLats.push(node.lat);
    this.nodeLngs.push(node.lng);
    if (tags && (parseNodeControl(tags) || isUsedByCompiler(tags))) elements.nodes.push({ ...node, tags });
  }

  private addWay(id: number, nodeIds: number[], tags: Tags): void {
    const isUsed = isUsedByCompiler(tags);
    const canOutlineArea = !tags.building;
    if (!isUsed && !canOutlineArea) return;
    const nodes = nodeIds.map((nodeId) => this.findNode(nodeId));
    if (!nodes.some(Boolean)) return;
    if (canOutlineArea) this.nodeIdsByWay.set(id, nodeIds);
    if (!isUsed) return;
    for (const part of splitAtGaps(nodes)) this.findRegionElements(part[0])?.ways.push({ id, tags, nodes: part });
  }

  private addRelation(relation: OsmRelation): void {
    const { id, tags } = relation;
    const wayMembers = relation.members.filter(({ type, ref }) => type === 'way' && this.nodeIdsByWay.has(ref));
    if (wayMembers.length === 0) return;
    const elements = this.findRegionElements(this.listWayNodes(wayMembers[0].ref)[0]);
    if (tags.type?.startsWith('restriction')) elements?.restrictions.push(relation);

    const outerMembers = wayMembers.filter(({ role }) => role === 'outer');
    if (outerMembers.length === 0 || getPlaceKind(tags) === null) return;
    elements?.areas.push({ id, tags, outerWays: outerMembers.map(({ ref }) => this.listWayNodes(ref)) });
  }
}
