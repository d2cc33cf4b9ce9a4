import { getPlaceRoles, type LinkRoles } from './link-roles';
import type { Link } from './link-syntax';

/**
 * The `data=` segment is a flattened tree of `!<field number><type><value>` tokens. A token of type `m` is a message,
 * and its value is the number of tokens nested in it.
 */
type DataTokens = string[];

const VIEW_SEGMENT = /^@([^,]+,[^,]+)(?:,([\d.]+)([zm]))?/;
const OPTION_SEGMENT = /^(@|data=|am=)/;
/** A satellite view gives its height in metres in place of a zoom level. This is the height at zoom 0. */
const ZOOM_0_HEIGHT_M = 1e8;

/** Returns the contents of each top-level message in `tokens` that has `fieldNumber`. */
function listMessages(tokens: DataTokens, fieldNumber: number): DataTokens[] {
  const messages: DataTokens[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const header = /^(\d+)m(\d+)$/.exec(tokens[index]);
    if (!header) continue;
    const tokenCount = Number(header[2]);
    if (Number(header[1]) === fieldNumber) messages.push(tokens.slice(index + 1, index + 1 + tokenCount));
    index += tokenCount;
  }
  return messages;
}

function getMessage(tokens: DataTokens, fieldPath: number[]): DataTokens {
  return fieldPath.reduce((parent, fieldNumber) => listMessages(parent, fieldNumber)[0] ?? [], tokens);
}

/** Returns the last `!3d<lat>!4d<lng>` as "lat,lng". An earlier one is a place that was viewed before the selected one. */
function getPin(tokens: DataTokens): string | undefined {
  const pin = [...tokens.join('!').matchAll(/\b3d([-\d.]+)!4d([-\d.]+)/g)].pop();
  return pin && `${pin[1]},${pin[2]}`;
}

/** A waypoint's own position is in field 2 or 1.8. Field 3 holds points through which the route was dragged. */
function getWaypointPosition(waypoint: DataTokens): string | undefined {
  const position = /^1d([-\d.]+)!2d([-\d.]+)$/.exec(getMessage(waypoint, [2]).join('!'));
  return position ? `${position[2]},${position[1]}` : getPin(getMessage(waypoint, [1, 8]));
}

/** `segments` lists the waypoints from the origin on, and field 4.4 of the data has one message for each. */
function listDestinationValues(segments: string[], tokens: DataTokens): LinkRoles['targets'] {
  const optionIndex = segments.findIndex((segment) => OPTION_SEGMENT.test(segment));
  const waypoints = optionIndex < 0 ? segments : segments.slice(0, optionIndex);
  const lastIndex = waypoints.length - 1;
  if (lastIndex < 1) return [];
  const destination = listMessages(getMessage(tokens, [4, 4]), 1)[lastIndex] ?? [];
  return [waypoints[lastIndex], getWaypointPosition(destination)];
}

export function getGoogleRoles(link: Link): LinkRoles {
  const { segments } = link;
  const tokens = (segments.find((segment) => segment.startsWith('data=')) ?? '').split('!').slice(1);
  const modeIndex = segments.findIndex((segment) => ['dir', 'place', 'search'].includes(segment));
  const operands = modeIndex < 0 ? [] : segments.slice(modeIndex + 1);
  if (segments[modeIndex] === 'dir') return { targets: listDestinationValues(operands, tokens) };

  const roles = getPlaceRoles(link);
  const subject = OPTION_SEGMENT.test(operands[0] ?? '') ? undefined : operands[0];
  const targets = [getPin(tokens), subject, ...roles.targets];
  const viewMatch = segments.map((segment) => VIEW_SEGMENT.exec(segment)).find(Boolean);
  if (!viewMatch) return { ...roles, targets };

  const [, view, scale, unit] = viewMatch;
  const zoom = unit === 'm' ? Math.log2(ZOOM_0_HEIGHT_M / Number(scale)) : Number(scale);
  return { targets, view, zoom: unit ? zoom : undefined };
}
