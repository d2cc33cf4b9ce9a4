import { movePoint, type LatLng } from '@darbak/core/geo';
import type { Tags } from '@scripts/import-osm/osm/elements';
import { range } from 'es-toolkit';
import { Random } from '../random';
import { parseCoordinates, type CityTable } from './city-table';
import { BUSINESS_NAMES, HISTORICAL_NAMES } from './names';
import { createLandTest, DISTRICT_RADIUS_M } from './street-grid';

type SamplePlace = LatLng & { tags: Tags };

function addPrefix(prefix: string, names: string[]): string[] {
  return names.map((name) => `${prefix} ${name}`);
}

const UNNAMED = '';

/** What every district gets. */
const EVERYDAY_PLACES: [tag: string, count: number, names: string[]][] = [
  ['amenity=place_of_worship', 5, [...addPrefix('مسجد', HISTORICAL_NAMES), ...addPrefix('جامع', HISTORICAL_NAMES)]],
  ['amenity=restaurant', 3, addPrefix('مطعم', BUSINESS_NAMES)],
  ['amenity=fast_food', 2, ['البيك', 'هرفي', 'كودو', 'الطازج']],
  ['amenity=fuel', 2, ['محطة الدريس', 'محطة ساسكو', 'محطة بترومين']],
  ['amenity=cafe', 2, addPrefix('مقهى', BUSINESS_NAMES)],
  ['amenity=pharmacy', 2, ['صيدلية النهدي', 'صيدلية الدواء']],
  ['amenity=clinic', 1, addPrefix('مستوصف', BUSINESS_NAMES)],
  ['amenity=school', 1, addPrefix('مدرسة', HISTORICAL_NAMES)],
  ['amenity=bank', 1, ['مصرف الراجحي', 'البنك الأهلي', 'مصرف الإنماء']],
  ['shop=supermarket', 1, ['بنده', 'أسواق العثيم', 'الدانوب']],
  ['leisure=park', 1, addPrefix('حديقة', BUSINESS_NAMES)],
  ['amenity=place_of_worship', 1, [UNNAMED]],
  ['amenity=parking', 1, [UNNAMED]],
  ['amenity=atm', 1, [UNNAMED]],
  ['amenity=dentist', 1, BUSINESS_NAMES.map((name) => `عيادات ${name} لطب الأسنان`)],
  ['shop=tyres', 1, addPrefix('بنشر', BUSINESS_NAMES)],
  ['shop=car_repair', 1, addPrefix('ورشة', BUSINESS_NAMES)],
  ['amenity=car_wash', 1, BUSINESS_NAMES.map((name) => `مغسلة ${name} للسيارات`)],
  ['shop=convenience', 1, addPrefix('تموينات', BUSINESS_NAMES)],
  ['shop=hairdresser', 1, addPrefix('حلاق', BUSINESS_NAMES)],
];

/** Each district gets one place of each row in turn, named after the district. */
// prettier-ignore
const SHARED_PLACES: [tag: string, prefix: string][][] = [
  [['amenity=hospital', 'مستشفى'], ['amenity=police', 'مركز شرطة'], ['amenity=charging_station', 'محطة شحن']],
  [['tourism=hotel', 'فندق'], ['shop=books', 'مكتبة'], ['shop=bakery', 'مخبز']],
  [['shop=laundry', 'مغسلة ملابس'], ['leisure=fitness_centre', 'نادي لياقة'], ['amenity=post_office', 'بريد']],
];

function parseTag(tag: string): Tags {
  return Object.fromEntries([tag.split('=')]);
}

function createDistrictPlaces(name: string, centre: LatLng, districtIndex: number): SamplePlace[] {
  const random = new Random(`${name}/${centre.lat}`);
  const sharedPlaces: typeof EVERYDAY_PLACES = SHARED_PLACES.map((row) => {
    const [tag, prefix] = row[districtIndex % row.length];
    return [tag, 1, [`${prefix} ${name}`]];
  });
  const everydayPlaces = [...EVERYDAY_PLACES, ...sharedPlaces].flatMap(([tag, count, names]) =>
    range(count).map(() => ({
      ...movePoint(centre, random.getUniform(0, 360), random.getUniform(200, DISTRICT_RADIUS_M * 0.7)),
      tags: { ...parseTag(tag), name: random.pickItem(names) },
    })),
  );
  return [{ ...centre, tags: { place: 'neighbourhood', name } }, ...everydayPlaces];
}

export function createPlaces(table: CityTable): SamplePlace[] {
  const landmarks = table.landmarks.map(([name, englishName, tag, position]) => ({
    ...parseCoordinates(position)[0],
    tags: { ...parseTag(tag), name, 'name:en': englishName },
  }));
  const districtPlaces = Object.entries(table.districts).flatMap(([name, position], index) =>
    createDistrictPlaces(name, parseCoordinates(position)[0], index),
  );
  return [...landmarks, ...districtPlaces.filter(createLandTest(table))];
}
