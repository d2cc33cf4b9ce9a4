import type { LatLng } from '@darbak/core/geo';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode extends LatLng {
  id: number;
}

export interface TaggedNode extends OsmNode {
  tags: Tags;
}

export interface OsmWay {
  id: number;
  tags: Tags;
  nodes: OsmNode[];
}

/** A multipolygon or boundary relation. */
interface OsmArea {
  id: number;
  tags: Tags;
  outerWays: LatLng[][];
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  tags: Tags;
  members: OsmMember[];
}

/** The compiler's input: the OpenStreetMap elements of one region. */
export interface RegionElements {
  nodes: TaggedNode[];
  ways: OsmWay[];
  areas: OsmArea[];
  restrictions: OsmRelation[];
}
