import type { PlaceKind } from '@darbak/core/place-kinds';
import type { Tags } from '../osm/elements';

const ANY_VALUE = '*';

/** Rows of kind, tag key and tag values. The first matching row decides. */
const KIND_RULES: [PlaceKind, string, string[]][] = [
  ['airport', 'aeroway', ['aerodrome']],
  ['terminal', 'aeroway', ['terminal']],
  ['mosque', 'amenity', ['place_of_worship']],
  ['mosque', 'building', ['mosque']],
  ['fuel', 'amenity', ['fuel']],
  ['restaurant', 'amenity', ['restaurant', 'fast_food', 'food_court']],
  ['pharmacy', 'amenity', ['pharmacy']],
  ['pharmacy', 'healthcare', ['pharmacy']],
  ['pharmacy', 'shop', ['chemist']],
  ['hospital', 'amenity', ['hospital']],
  ['hospital', 'healthcare', ['hospital']],
  ['dentist', 'amenity', ['dentist']],
  ['dentist', 'healthcare', ['dentist']],
  ['laboratory', 'healthcare', ['laboratory']],
  ['veterinary', 'amenity', ['veterinary']],
  ['optician', 'shop', ['optician']],
  ['clinic', 'amenity', ['clinic', 'doctors']],
  ['clinic', 'healthcare', [ANY_VALUE]],
  ['cafe', 'amenity', ['cafe', 'ice_cream', 'juice_bar']],
  ['university', 'amenity', ['university', 'college']],
  ['kindergarten', 'amenity', ['kindergarten', 'childcare']],
  ['school', 'amenity', ['school', 'driving_school', 'language_school']],
  ['bank', 'amenity', ['bank']],
  ['exchange', 'amenity', ['bureau_de_change', 'money_transfer']],
  ['atm', 'amenity', ['atm']],
  ['parking', 'amenity', ['parking']],
  ['bus', 'amenity', ['bus_station']],
  ['metro', 'station', ['subway', 'light_rail', 'monorail']],
  ['train', 'train', ['yes']],
  ['station', 'amenity', ['ferry_terminal']],
  ['metro', 'railway', ['station']],
  ['carWash', 'amenity', ['car_wash']],
  ['carRental', 'amenity', ['car_rental']],
  ['charging', 'amenity', ['charging_station']],
  ['carInspection', 'amenity', ['vehicle_inspection']],
  ['carDealer', 'shop', ['car']],
  ['carRepair', 'shop', ['car_repair']],
  ['carParts', 'shop', ['car_parts']],
  ['tyres', 'shop', ['tyres']],
  ['police', 'amenity', ['police']],
  ['fireStation', 'amenity', ['fire_station']],
  ['post', 'amenity', ['post_office']],
  ['embassy', 'amenity', ['embassy']],
  ['embassy', 'office', ['diplomatic']],
  ['government', 'amenity', ['courthouse', 'townhall']],
  ['government', 'office', ['government']],
  ['mall', 'shop', ['mall']],
  ['market', 'amenity', ['marketplace']],
  ['supermarket', 'shop', ['supermarket']],
  ['grocery', 'shop', ['convenience', 'grocery', 'greengrocer']],
  ['bakery', 'shop', ['bakery', 'pastry', 'confectionery', 'chocolate']],
  ['laundry', 'shop', ['laundry', 'dry_cleaning']],
  ['barber', 'shop', ['hairdresser']],
  ['bookshop', 'shop', ['books', 'stationery']],
  ['electronics', 'shop', ['electronics', 'mobile_phone', 'computer']],
  ['shop', 'shop', [ANY_VALUE]],
  ['shop', 'craft', [ANY_VALUE]],
  ['hotel', 'tourism', ['hotel', 'motel', 'hostel', 'guest_house', 'apartment', 'chalet']],
  ['hotel', 'leisure', ['resort', 'beach_resort']],
  ['park', 'leisure', ['park', 'garden', 'playground', 'nature_reserve']],
  ['stadium', 'leisure', ['stadium']],
  ['gym', 'leisure', ['fitness_centre']],
  ['sport', 'leisure', ['sports_centre', 'sports_hall', 'pitch', 'golf_course']],
  ['museum', 'tourism', ['museum']],
  ['themePark', 'tourism', ['theme_park']],
  ['themePark', 'leisure', ['water_park']],
  ['cinema', 'amenity', ['cinema']],
  ['eventHall', 'amenity', ['events_venue']],
  ['beach', 'natural', ['beach']],
  ['attraction', 'tourism', ['attraction', 'zoo', 'aquarium', 'gallery', 'viewpoint']],
  ['attraction', 'amenity', ['library', 'theatre', 'arts_centre', 'conference_centre']],
  ['attraction', 'leisure', ['marina']],
  ['attraction', 'natural', ['peak', 'cave_entrance']],
  ['cemetery', 'landuse', ['cemetery']],
  ['cemetery', 'amenity', ['grave_yard']],
  ['attraction', 'historic', [ANY_VALUE]],
  ['office', 'office', [ANY_VALUE]],
  ['district', 'place', ['neighbourhood', 'suburb', 'quarter', 'village', 'town']],
  ['district', 'admin_level', ['9', '10']],
  ['toilets', 'amenity', ['toilets']],
  ['junction', 'highway', ['motorway_junction']],
  ['junction', 'junction', ['yes']],
  ['location', 'place', ['hamlet', 'locality', 'square', 'island']],
  ['location', 'landuse', ['industrial', 'commercial', 'retail', 'residential', 'port']],
  ['location', 'amenity', [ANY_VALUE]],
  ['location', 'tourism', [ANY_VALUE]],
  ['location', 'building', [ANY_VALUE]],
];

/** Drivers look for the nearest one of these, whatever its name. */
const KINDS_KEPT_WITHOUT_NAME: PlaceKind[] = [
  'mosque',
  'fuel',
  'parking',
  'charging',
  'atm',
  'pharmacy',
  'toilets',
  'carWash',
  'tyres',
  'police',
];
const RESTRICTED_ACCESS = ['private', 'no', 'permit'];

/** Returns null for an element that nobody would search for. */
export function getPlaceKind(tags: Tags): PlaceKind | null {
  const hasName = Boolean((tags.name ?? tags['name:ar'] ?? tags['name:en'] ?? tags.brand)?.trim());
  const isService = (tags.amenity ?? tags.shop) !== undefined || tags.building === 'mosque';
  const isRoad = tags.highway !== undefined && tags.highway !== 'motorway_junction' && !tags.tourism && !tags.place;
  if (!isService && (!hasName || isRoad)) return null;

  const rule = KIND_RULES.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && value !== 'no' && (values[0] === ANY_VALUE || values.includes(value));
  });
  if (!rule) return null;
  const kind = rule[0] === 'mosque' && (tags.religion ?? 'muslim') !== 'muslim' ? 'location' : rule[0];
  const isPublic = !RESTRICTED_ACCESS.includes(tags.access ?? '');
  return hasName || (isPublic && KINDS_KEPT_WITHOUT_NAME.includes(kind)) ? kind : null;
}
