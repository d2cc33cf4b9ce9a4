import type { TaggedNode, Tags } from '../osm/elements';
import { ACCESS, parseAccess, type Access } from './access-tags';

/** What a node does to the cars that pass through it. */
export interface NodeControl {
  access: Access;
  waitS: number;
  isSignal: boolean;
}

export type NodeControls = Map<number, NodeControl>;

export const NO_CONTROL: NodeControl = { access: ACCESS.public, waitS: 0, isSignal: false };

const SIGNAL_WAIT_S = 20;
const GATE_WAIT_S = 30;
const GATES = ['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'toll_booth', 'border_control', 'checkpoint'];
const FIXED_BARRIERS = ['block', 'bollard', 'jersey_barrier', 'wall', 'fence', 'chain', 'ditch', 'bus_trap', 'debris'];

function getNodeAccess(tags: Tags): Access {
  if (tags.locked === 'yes') return ACCESS.denied;
  // The access tags of a crossing describe the footway.
  if (tags.highway === 'crossing' && !tags.barrier) return ACCESS.public;
  return parseAccess(tags) ?? (FIXED_BARRIERS.includes(tags.barrier ?? '') ? ACCESS.denied : ACCESS.public);
}

/** Returns null for a node that neither stops nor delays a car. */
export function parseNodeControl(tags: Tags): NodeControl | null {
  const access = getNodeAccess(tags);
  const isSignal = tags.highway === 'traffic_signals';
  const waitS = (isSignal ? SIGNAL_WAIT_S : 0) + (GATES.includes(tags.barrier ?? '') ? GATE_WAIT_S : 0);
  return access === ACCESS.public && waitS === 0 ? null : { access, waitS, isSignal };
}

export function parseNodeControls(nodes: TaggedNode[]): NodeControls {
  const controls: NodeControls = new Map();
  for (const { id, tags } of nodes) {
    const control = parseNodeControl(tags);
    if (control) controls.set(id, control);
  }
  return controls;
}
