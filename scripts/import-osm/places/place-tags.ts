import type { PlaceKind } from '@darbak/core/place-kinds';
import type { Tags } from '../osm/elements';

const ANY_VALUE = '*';

/** Rows of kind, tag key and tag values. The first matching row decides. */
const KIND_RULES: [PlaceKind, string, string[]][] = [
  ['airport', 'aeroway', ['aerodrome', 'terminal']],
  ['mosque', 'amenity', ['place_of_worship']],
  ['mosque', 'building', ['mosque']],
  ['fuel', 'amenity', ['fuel']],
  ['restaurant', 'amenity', ['restaurant', 'fast_food', 'food_court']],
  ['pharmacy', 'amenity', ['pharmacy']],
  ['pharmacy', 'healthcare', ['pharmacy']],
  ['pharmacy', 'shop', ['chemist']],
  ['hospital', 'amenity', ['hospital']],
  ['hospital', 'healthcare', ['hospital']],
  ['clinic', 'amenity', ['clinic', 'doctors', 'dentist']],
  ['clinic', 'healthcare', [ANY_VALUE]],
  ['cafe', 'amenity', ['cafe', 'ice_cream', 'juice_bar']],
  ['university', 'amenity', ['university', 'college']],
  ['school', 'amenity', ['school', 'kindergarten', 'driving_school', 'language_school']],
  ['bank', 'amenity', ['bank', 'bureau_de_change']],
  ['atm', 'amenity', ['atm']],
  ['parking', 'amenity', ['parking']],
  ['station', 'amenity', ['bus_station', 'ferry_terminal']],
  ['station', 'railway', ['station']],
  ['carService', 'amenity', ['car_wash', 'car_rental', 'charging_station', 'vehicle_inspection']],
  ['carService', 'shop', ['car', 'car_repair', 'car_parts', 'tyres']],
  ['government', 'amenity', ['police', 'fire_station', 'post_office', 'courthouse', 'townhall', 'embassy']],
  ['government', 'office', ['government', 'diplomatic']],
  ['mall', 'shop', ['mall']],
  ['mall', 'amenity', ['marketplace']],
  ['grocery', 'shop', ['supermarket', 'convenience', 'greengrocer']],
  ['bakery', 'shop', ['bakery', 'pastry', 'confectionery', 'chocolate']],
  ['shop', 'shop', [ANY_VALUE]],
  ['shop', 'craft', [ANY_VALUE]],
  ['hotel', 'tourism', ['hotel', 'motel', 'hostel', 'guest_house', 'apartment', 'chalet']],
  ['hotel', 'leisure', ['resort', 'beach_resort']],
  ['park', 'leisure', ['park', 'garden', 'playground', 'nature_reserve']],
  ['sport', 'leisure', ['stadium', 'sports_centre', 'sports_hall', 'fitness_centre', 'pitch', 'golf_course']],
  ['attraction', 'tourism', ['attraction', 'museum', 'theme_park', 'zoo', 'aquarium', 'gallery', 'viewpoint']],
  ['attraction', 'amenity', ['library', 'cinema', 'theatre', 'arts_centre', 'conference_centre', 'events_venue']],
  ['attraction', 'leisure', ['water_park', 'marina']],
  ['attraction', 'natural', ['beach', 'peak', 'cave_entrance']],
  ['attraction', 'historic', [ANY_VALUE]],
  ['office', 'office', [ANY_VALUE]],
  ['district', 'place', ['neighbourhood', 'suburb', 'quarter', 'village', 'town']],
  ['district', 'admin_level', ['9', '10']],
  ['location', 'place', ['hamlet', 'locality', 'square']],
  ['location', 'landuse', ['cemetery', 'industrial', 'commercial', 'retail', 'residential']],
  ['location', 'amenity', [ANY_VALUE]],
  ['location', 'tourism', [ANY_VALUE]],
  ['location', 'building', [ANY_VALUE]],
];

/** Drivers look for the nearest one of these, whatever its name. */
const KINDS_KEPT_WITHOUT_NAME: PlaceKind[] = ['mosque', 'fuel'];

/** Returns null for an element that nobody would search for. */
export function getPlaceKind(tags: Tags): PlaceKind | null {
  const rule = KIND_RULES.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && value !== 'no' && (values[0] === ANY_VALUE || values.includes(value));
  });
  if (!rule) return null;
  const kind = rule[0] === 'mosque' && (tags.religion ?? 'muslim') !== 'muslim' ? 'location' : rule[0];
  const hasName = ['name', 'name:ar', 'name:en', 'brand'].some((key) => tags[key]?.trim());
  return hasName || KINDS_KEPT_WITHOUT_NAME.includes(kind) ? kind : null;
}
