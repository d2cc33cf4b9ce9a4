import { findCity } from '../cities';
import { decodeGeohash } from './geohash';
import { getGoogleRoles } from './google-links';
import { getDirectionsRoles, getLastItem, getPlaceRoles, type LinkRoles } from './link-roles';
import { getParameter, type Link } from './link-syntax';

const DECIMAL_PAIR = /(?<![\d.])(-?\d{1,3}\.\d{3,}),(-?\d{1,3}\.\d{3,})/;

/** Converts the first "lng,lat" in `value` to "lat,lng". */
function reversePair(value = ''): string | undefined {
  const pair = DECIMAL_PAIR.exec(value);
  return pair ? `${pair[2]},${pair[1]}` : undefined;
}

/** In `geo:lat,lng?q=text`, apps use `q` both as the pin's label and as a search near that point. */
function getGeoRoles(link: Link): LinkRoles {
  const query = getParameter(link, 'q');
  const position = (link.host || link.segments[0]).split(';')[0];
  const isSearch = query !== undefined && !query.startsWith('(');
  return isSearch ? { targets: [query], view: position } : { targets: [position, query] };
}

/** `ll` is the pin. `sll`, and `center` beside a query, are only where a search starts. */
function getAppleRoles(link: Link): LinkRoles {
  if (link.segments[0] === 'directions') return { targets: [] };
  const roles = getPlaceRoles(link);
  const targets = [getParameter(link, 'coordinate', 'll'), ...roles.targets];
  return getParameter(link, 'q', 'query') ? { targets } : { ...roles, targets };
}

/** `/ul/h<geohash>` is Waze's short form. Other ids can look like one, so only a point in a city is accepted. */
function getWazeRoles(link: Link): LinkRoles {
  const geohash = getParameter(link, 'h') ?? /^ul\/h(.+)/.exec(link.segments.join('/'))?.[1] ?? '';
  const point = decodeGeohash(geohash);
  const position = point && findCity(point) ? `${point.lat},${point.lng}` : undefined;
  return { targets: [getParameter(link, 'll'), position, ...getPlaceRoles(link).targets] };
}

function getOpenStreetMapRoles(link: Link): LinkRoles {
  if (link.segments[0] === 'directions') return { targets: [getParameter(link, 'route')?.split(';')[1]] };
  const roles = getPlaceRoles(link);
  const [zoom, lat, lng] = link.fragment.replace('map=', '').split(/[/&]/);
  return lng ? { ...roles, view: `${lat},${lng}`, zoom: Number(zoom) } : roles;
}

/** Bing writes a point as `point.<lat>_<lng>_<name>` or `pos.<lat>_<lng>`, and separates waypoints with `~`. */
function getBingRoles(link: Link): LinkRoles {
  const toPair = (value?: string): string | undefined => value?.replace(/^\w+\.([^_]+)_([^_]+).*/, '$1,$2');
  const route = getParameter(link, 'rtp');
  if (route) return { targets: route.includes('~') ? [toPair(getLastItem(route, '~'))] : [] };
  const { targets, zoom } = getPlaceRoles(link);
  const view = getParameter(link, 'cp')?.replace('~', ',');
  return { targets: [toPair(getParameter(link, 'sp')), ...targets], view, zoom };
}

/** Yandex puts the longitude first, except in a route's `rtext`. */
function getYandexRoles(link: Link): LinkRoles {
  const route = getParameter(link, 'rtext');
  if (route) return { targets: route.includes('~') ? [getLastItem(route, '~')] : [] };
  const { view, zoom } = getPlaceRoles(link);
  return { targets: [reversePair(getParameter(link, 'pt', 'whatshere[point]'))], view: reversePair(view), zoom };
}

/** 2GIS puts the longitude first, and separates waypoints with `|`. */
function get2GisRoles({ segments }: Link): LinkRoles {
  return { targets: [reversePair(getLastItem(segments.join('/'), '|'))] };
}

/** Covers sites such as HERE and Organic Maps, which put a place, or a trip's waypoints, in the path. */
function getOtherRoles(link: Link): LinkRoles {
  const values = link.segments.map((segment) => DECIMAL_PAIR.exec(segment)?.[0]);
  const isDirections = link.segments.some((segment) => ['dir', 'directions', 'route', 'r'].includes(segment));
  const pathValues = values.filter(Boolean);
  if (isDirections) return { targets: pathValues.length > 1 ? values.slice(-1) : [] };
  const roles = getPlaceRoles(link);
  return { ...roles, targets: [...roles.targets, pathValues.length === 1 ? pathValues[0] : undefined] };
}

function getHereRoles(link: Link): LinkRoles {
  const [lat, lng, zoom] = getParameter(link, 'map')?.split(',') ?? [];
  const isView = link.segments[0] === '' && zoom !== undefined;
  return isView ? { targets: [], view: `${lat},${lng}`, zoom: Number(zoom) } : getOtherRoles(link);
}

/** Each pattern is tested on `<scheme>:<host>`. */
const MAP_SERVICES: [RegExp, (link: Link) => LinkRoles][] = [
  [/^geo:/, getGeoRoles],
  [/[:.]google(\.[a-z]{2,3}){1,2}$/, getGoogleRoles],
  [/^maps:|:maps\.apple(\.com)?$/, getAppleRoles],
  [/^waze:|[:.]waze\.com$/, getWazeRoles],
  [/[:.](openstreetmap\.org|osm\.org|osmand\.net)$/, getOpenStreetMapRoles],
  [/[:.]bing\.com$/, getBingRoles],
  [/[:.]yandex\.[a-z.]+$/, getYandexRoles],
  [/[:.]2gis\.[a-z]+$/, get2GisRoles],
  [/[:.]here\.com$/, getHereRoles],
  [/:plus\.codes$/, ({ segments }) => ({ targets: segments })],
];

export function getLinkRoles(link: Link): LinkRoles {
  const service = MAP_SERVICES.find(([pattern]) => pattern.test(`${link.scheme}:${link.host}`));
  const getServiceRoles = service?.[1] ?? getOtherRoles;
  return getDirectionsRoles(link) ?? getServiceRoles(link);
}
