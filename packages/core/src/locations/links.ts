import type { LatLng } from '../geo';
import { getResolution } from './angles';
import { createPointReading, findCoordinates } from './coordinates';
import { getParameter, parseLink, toUrl, type Link } from './link-syntax';
import { getLinkRoles } from './map-services';
import { findPlusCodes } from './plus-codes';
import type { Reading } from './reading';

/** Tested on `<host>/<path>`. Only the site's own server can expand such a link. */
const SHORTENED_LINKS = [
  /^([a-z.]+\.)?(goo\.gl|g\.co|g\.page|share\.google|page\.link)\//,
  /^(maps\.apple(\.com)?\/p|(www\.)?(osm|openstreetmap)\.org\/go|yandex\.[a-z.]+\/maps\/-)\//,
  /^([a-z]+\.)?waze\.com\/ul\/h/,
  /^(ge0\.me|omaps\.app|comaps\.at|go\.2gis\.com|her\.is|binged\.it|w3w\.co|what3words\.com|apple\.co)\//,
  /^(bit\.ly|tinyurl\.com|t\.co|t\.ly|cutt\.ly|is\.gd|rb\.gy|shorturl\.at|2u\.pw)\//,
];
/** Consent pages and the link trackers of mail and social apps carry the real URL in one of these. */
const REDIRECT_PARAMETERS = ['continue', 'link', 'url', 'u', 'q'];
/** A view wider than this zoom level shows several districts, so its centre is not a place. */
const MIN_VIEW_ZOOM = 14;
/** "lat,lng", with an optional prefix, altitude or zoom, and "(label)". */
const DECIMAL_VALUE = /^(?:loc: ?|ll\.|[^@]*@)?(-?\d{1,3}\.\d+) ?, ?(-?\d{1,3}\.\d+)(?:,[\d.]+z?)? ?(?:\((.*)\)?)?$/;

/** Reads one value of a link. Returns null for a name. A link defines its axis order, so a pair is never reversed. */
function readValue(value: string, origin: LatLng): Reading | null {
  const [, lat, lng] = DECIMAL_VALUE.exec(value) ?? [];
  if (lat && lng) {
    const resolutionDeg = Math.max(getResolution(lat), getResolution(lng));
    const reading = createPointReading({ lat: Number(lat), lng: Number(lng) }, resolutionDeg);
    return reading ?? { problem: 'link_without_location' };
  }
  const findings = [...findCoordinates(value), ...findPlusCodes(value, origin)];
  return findings.length > 1 ? { problem: 'ambiguous_location' } : (findings[0] ?? null);
}

/** Returns the text in parentheses after coordinates, or else `value` itself if it is a name. */
function getLabel(value: string, reading: Reading | null): string | undefined {
  const label = reading || value.startsWith('(') ? /\(([^()]+)\)$/.exec(value)?.[1] : value;
  return label && /[a-zء-ي]{2}/i.test(label) && !/^place(_id:|\.)/.test(label) ? label : undefined;
}

function followRedirect(link: Link): Link {
  const target = REDIRECT_PARAMETERS.map((name) => getParameter(link, name) ?? '').find((value) =>
    /^https?:\/\//i.test(value),
  );
  return target ? parseLink(toUrl(target)) : link;
}

/** Reads the place or the destination of `url`, without any request. */
export function readLink(url: string, origin: LatLng): Reading {
  const link = followRedirect(parseLink(url));
  const { targets, view, zoom = MIN_VIEW_ZOOM } = getLinkRoles(link);
  const values = targets.filter((value) => value !== undefined);
  const readings = values.map((value) => readValue(value, origin));
  const label = values.map((value, index) => getLabel(value, readings[index])).find(Boolean);

  const target = readings.find(Boolean);
  if (target) return { ...target, label };
  const centre = view !== undefined && zoom >= MIN_VIEW_ZOOM ? readValue(view, origin) : null;
  if (centre && 'point' in centre) return { point: centre.point, caveat: 'viewCentre', label };

  const address = `${link.host}/${link.segments.join('/')}`;
  const isShortened = SHORTENED_LINKS.some((pattern) => pattern.test(address));
  return isShortened ? { problem: 'shortened_link' } : { problem: 'link_without_location', label };
}

/** Returns a link to `point` that opens in any phone's browser or map app, and that `readLink` reads back. */
export function createPointLink({ lat, lng }: LatLng): string {
  return `https://maps.google.com/?q=${lat.toFixed(6)},${lng.toFixed(6)}`;
}
