import type { RegionId } from '@darbak/core/cities';
import type { DayType } from './day-types';

/** The local hour of each column in `CONGESTION_PERCENT`. */
// prettier-ignore
export const PROFILE_HOURS =
                    [ 0,  1,  3,  4,  5,  6,  7,  8,  9, 10, 11, 12, 14, 16, 17, 18, 19, 20, 21, 22, 23];

/**
 * Extra travel time over free flow, averaged over a city. docs/traffic.md lists the published figures that the rows
 * pass through; the values between them are this project's own estimates.
 */
// prettier-ignore
const CITY_PROFILES = {
  riyadh: {
    workday:        [10,  5,  0,  0,  2, 20, 45, 45, 32, 26, 25, 30, 40, 52, 60, 60, 46, 37, 30, 24, 16],
    thursday:       [10,  5,  0,  0,  2, 20, 43, 43, 31, 26, 26, 33, 46, 56, 60, 60, 56, 53, 50, 44, 35],
    friday:         [25, 16,  3,  0,  0,  0,  0,  0,  0,  2,  6,  5, 12, 22, 28, 32, 34, 35, 34, 31, 26],
    saturday:       [20, 12,  2,  0,  0,  1,  3,  5,  7, 10, 12, 15, 20, 30, 36, 40, 38, 35, 30, 23, 16],
    ramadanWorkday: [36, 30, 10,  2,  0,  0,  0,  8, 22, 30, 27, 25, 31, 35, 30,  4, 20, 28, 40, 45, 42],
    ramadanWeekend: [42, 36, 14,  3,  0,  0,  0,  0,  0,  1,  4,  6, 10, 20, 22,  3, 18, 28, 42, 48, 46],
    summerWorkday:  [13,  8,  1,  0,  1,  6, 15, 22, 20, 17, 17, 19, 22, 34, 40, 42, 37, 33, 30, 26, 19],
    summerThursday: [13,  8,  1,  0,  1,  6, 14, 21, 19, 17, 18, 21, 26, 37, 42, 45, 46, 46, 45, 41, 34],
    eid:            [24, 18,  4,  0,  0,  0,  0,  0,  0,  0,  0,  1,  2,  6, 10, 15, 20, 23, 25, 26, 25],
    nationalDay:    [22, 14,  2,  0,  0,  0,  0,  0,  0,  2,  5,  8, 15, 33, 45, 58, 70, 80, 85, 78, 58],
  },
  jeddah: {
    workday:        [10,  5,  0,  0,  1, 12, 30, 30, 20, 16, 15, 20, 29, 35, 40, 40, 34, 29, 25, 21, 15],
    thursday:       [10,  5,  0,  0,  1, 12, 29, 29, 20, 16, 16, 23, 34, 44, 50, 50, 48, 46, 45, 41, 34],
    friday:         [25, 17,  3,  0,  0,  0,  0,  0,  0,  1,  4,  4, 10, 19, 26, 31, 34, 35, 34, 32, 27],
    saturday:       [20, 13,  2,  0,  0,  0,  1,  2,  3,  4,  4,  5, 12, 21, 27, 30, 30, 29, 25, 20, 15],
    ramadanWorkday: [30, 25,  9,  2,  0,  0,  0,  5, 15, 21, 19, 18, 22, 26, 24,  4, 12, 20, 31, 36, 34],
    ramadanWeekend: [36, 31, 12,  3,  0,  0,  0,  0,  0,  1,  3,  4,  8, 15, 18,  3, 12, 21, 34, 40, 39],
    summerWorkday:  [13,  8,  1,  0,  0,  0,  0,  7, 10, 10, 10, 12, 15, 21, 25, 27, 25, 22, 20, 19, 16],
    summerThursday: [13,  8,  1,  0,  0,  0,  0,  7, 10, 10, 11, 14, 18, 26, 31, 34, 35, 36, 36, 35, 31],
    eid:            [22, 17,  4,  0,  0,  0,  0,  0,  0,  0,  0,  1,  2,  5,  8, 12, 17, 20, 22, 23, 23],
    nationalDay:    [22, 15,  2,  0,  0,  0,  0,  0,  0,  1,  3,  5, 12, 28, 40, 50, 59, 66, 70, 66, 52],
  },
  dammam: {
    workday:        [ 5,  2,  0,  0,  3, 18, 30, 30, 17, 12, 10, 14, 21, 28, 30, 30, 24, 19, 15, 12,  8],
    thursday:       [ 5,  2,  0,  0,  3, 18, 29, 29, 17, 12, 11, 16, 24, 29, 30, 30, 29, 27, 25, 22, 17],
    friday:         [12,  7,  1,  0,  0,  0,  0,  0,  0,  1,  3,  3,  7, 15, 20, 23, 24, 25, 24, 20, 15],
    saturday:       [10,  6,  1,  0,  0,  1,  2,  3,  5,  7,  8, 10, 12, 19, 23, 25, 24, 21, 17, 12,  8],
    ramadanWorkday: [19, 16,  5,  1,  0,  0,  0,  5, 12, 16, 14, 13, 17, 19, 15,  2, 11, 15, 21, 24, 22],
    ramadanWeekend: [22, 19,  7,  2,  0,  0,  0,  0,  0,  1,  2,  3,  5, 11, 11,  2, 10, 15, 22, 26, 24],
    summerWorkday:  [ 7,  4,  0,  0,  1,  3,  5,  8,  8,  7,  7,  9, 12, 18, 20, 21, 19, 17, 15, 13, 10],
    summerThursday: [ 7,  4,  0,  0,  1,  3,  5,  8,  8,  7,  8, 10, 14, 19, 21, 23, 23, 23, 23, 21, 17],
    eid:            [12,  9,  2,  0,  0,  0,  0,  0,  0,  0,  0,  0,  1,  3,  5,  8, 11, 12, 13, 13, 13],
    nationalDay:    [11,  6,  1,  0,  0,  0,  0,  0,  0,  1,  3,  5, 13, 36, 50, 53, 55, 55, 55, 48, 34],
  },
} satisfies Record<string, Record<DayType, number[]>>;

/** No figures are published for Mecca or Medina, so they take the profiles of Jeddah and Dammam. */
export const CONGESTION_PERCENT: Record<RegionId, Record<DayType, number[]>> = {
  riyadh: CITY_PROFILES.riyadh,
  'jeddah-mecca': CITY_PROFILES.jeddah,
  dammam: CITY_PROFILES.dammam,
  medina: CITY_PROFILES.dammam,
};
