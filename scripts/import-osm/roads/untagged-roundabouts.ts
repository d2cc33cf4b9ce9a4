import { getMetresPerLngDegree, METRES_PER_DEGREE } from '@darbak/core/geo';
import { memoize, minBy, sumBy } from 'es-toolkit';
import type { Road } from '@functions/dataset/road-graph';
import { groupIntoMap } from '@functions/group-into-map';
import { getAngleDeg, getEndNodeId, getStartNodeId, type Edge } from './edges';

const MAX_CORNER_ANGLE_DEG = 50;
const MAX_CIRCUMFERENCE_M = 1000;
/** A loop's area over that of a circle of the same circumference. A square has 0.79, and a regular octagon 0.95. */
const MIN_CIRCULARITY = 0.94;

/** Negative for a clockwise loop. */
function getCircularity(loop: Edge[], circumferenceM: number): number {
  const points = loop.flatMap(({ link }) => link.points);
  const areaDeg2 = sumBy(
    points.slice(1),
    (point, index) => ((point.lng + points[index].lng) / 2 - points[0].lng) * (point.lat - points[index].lat),
  );
  const areaM2 = areaDeg2 * METRES_PER_DEGREE * getMetresPerLngDegree(points[0].lat);
  return (4 * Math.PI * areaM2) / circumferenceM ** 2;
}

/** Returns the loops that a car makes by keeping left at every junction of `edges`. */
function findLeftmostLoops(edges: Edge[]): Edge[][] {
  const edgesByStartNode = groupIntoMap(edges, getStartNodeId);
  function findLeftmostEdge(from: Edge): Edge | undefined {
    const leavingEdges = edgesByStartNode.get(getEndNodeId(from)) ?? [];
    const onwardEdges = leavingEdges.filter((to) => Math.abs(getAngleDeg(from, to)) <= MAX_CORNER_ANGLE_DEG);
    return minBy(onwardEdges, (to) => getAngleDeg(from, to));
  }

  const loops: Edge[][] = [];
  const unvisitedEdges = new Set(edges);
  for (const start of unvisitedEdges) {
    const path: Edge[] = [];
    let edge: Edge | undefined = start;
    for (; edge && unvisitedEdges.delete(edge); edge = findLeftmostEdge(edge)) path.push(edge);
    if (edge && path.includes(edge)) loops.push(path.slice(path.indexOf(edge)));
  }
  return loops;
}

/** Sets `isRoundabout` on each counterclockwise circle of one-way roads. Many large roundabouts have no such tag. */
export function markUntaggedRoundabouts(edges: Edge[]): void {
  const toRoundabout = memoize((road: Road): Road => ({ ...road, isRoundabout: true }));
  const candidates = edges.filter(({ link: { road } }) => road.isOneWay && road.roadClass !== 'service');
  for (const loop of findLeftmostLoops(candidates)) {
    const circumferenceM = sumBy(loop, ({ link }) => link.lengthM);
    const isCircle = circumferenceM <= MAX_CIRCUMFERENCE_M && getCircularity(loop, circumferenceM) >= MIN_CIRCULARITY;
    for (const { link } of isCircle ? loop : []) if (!link.road.isRoundabout) link.road = toRoundabout(link.road);
  }
}
