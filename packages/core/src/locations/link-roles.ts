import { getParameter, type Link } from './link-syntax';

/** The values of a link, by what they mean. Each is coordinates, a plus code or a name. */
export interface LinkRoles {
  /** Values that denote the link's place or destination, the most exact first. An origin is never among them. */
  targets: (string | undefined)[];
  /** The centre of the map view. A directions link has none, because its view lies between the ends. */
  view?: string;
  zoom?: number;
}

const DESTINATION_PARAMETERS = ['destination', 'daddr', 'dest', 'to', 'end', 'finish'];
const ORIGIN_PARAMETERS = ['origin', 'saddr', 'pickup[latitude]'];
const PIN_PARAMETERS = ['coordinate', 'pin', 'marker', 'markers', 'latlng', 'q', 'query'];
const NAME_PARAMETERS = ['name', 'address'];

/** Returns "lat,lng" from two separate parameters. */
function joinParameters(link: Link, latNames: string[], lngNames: string[]): string | undefined {
  const [lat, lng] = [latNames, lngNames].map((names) => getParameter(link, ...names));
  return lat && lng && `${lat},${lng}`;
}

export function getLastItem(list: string, separator: string | RegExp): string | undefined {
  return list.split(separator).pop();
}

/** Returns the roles of a link that gives a trip's ends as parameters, or null for any other link. */
export function getDirectionsRoles(link: Link): LinkRoles | null {
  const destination =
    getParameter(link, ...DESTINATION_PARAMETERS) ??
    joinParameters(link, ['dropoff[latitude]'], ['dropoff[longitude]']);
  if (destination) return { targets: [getLastItem(destination, / to: ?/)] };
  return getParameter(link, ...ORIGIN_PARAMETERS) ? { targets: [] } : null;
}

/** Returns the roles of the parameter names that most map services share. */
export function getPlaceRoles(link: Link): LinkRoles {
  const zoom = getParameter(link, 'z', 'zoom', 'lvl');
  return {
    targets: [
      joinParameters(link, ['mlat'], ['mlon']),
      ...[...PIN_PARAMETERS, ...NAME_PARAMETERS].map((name) => getParameter(link, name)),
      joinParameters(link, ['lat', 'latitude'], ['lon', 'lng', 'long', 'longitude']),
    ],
    view: getParameter(link, 'll', 'center', 'viewpoint', 'cbll'),
    zoom: zoom === undefined ? undefined : Number(zoom),
  };
}
