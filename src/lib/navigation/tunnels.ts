import type { Instruction } from '@darbak/core/api/instructions';
import type { RouteSpan } from '@darbak/core/api/route';

export interface Tunnel {
  startM: number;
  endM: number;
}

/** A driver does not take a shorter one for a tunnel. */
const MIN_MENTIONED_LENGTH_M = 150;
/** A phone seldom has a location again within this distance of a tunnel's end. */
const MAX_DISTANCE_AFTER_END_M = 100;

/** Joins consecutive tunnel spans. */
export function listTunnels(spans: RouteSpan[]): Tunnel[] {
  const tunnels: Tunnel[] = [];
  for (const [index, { endM, isTunnel }] of spans.entries()) {
    if (!isTunnel) continue;
    const previous = spans[index - 1];
    if (previous?.isTunnel) tunnels[tunnels.length - 1].endM = endM;
    else tunnels.push({ startM: previous?.endM ?? 0, endM });
  }
  return tunnels;
}

/** Returns the tunnel that `offsetM` lies in or just after. */
export function findTunnel(tunnels: Tunnel[], offsetM: number): Tunnel | undefined {
  return tunnels.find(
    ({ startM, endM }) =>
      Math.min(offsetM, endM) - startM >= MIN_MENTIONED_LENGTH_M && offsetM <= endM + MAX_DISTANCE_AFTER_END_M,
  );
}

/** Says where the maneuver at `offsetM` lies in its tunnel, so that the driver can find it without a location. */
export function mentionTunnel(instruction: Instruction, offsetM: number, tunnels: Tunnel[]): Instruction {
  const tunnel = findTunnel(tunnels, offsetM);
  if (!tunnel || ['merge', 'stop', 'arrive'].includes(instruction.type)) return instruction;
  const prefix = offsetM < tunnel.endM - 1 ? 'داخل النفق، ' : 'عند نهاية النفق، ';
  return { ...instruction, text: prefix + instruction.text, spokenText: prefix + instruction.spokenText };
}
