import type { CityId } from '@darbak/core/cities';

/** Mean daily maximum and minimum in °C from January to December, from the WMO climate normals for 1991–2020. */
export const CLIMATE_NORMALS: Record<CityId, { maxTempsC: number[]; minTempsC: number[] }> = {
  riyadh: {
    maxTempsC: [20.1, 23.6, 27.8, 33.6, 39.4, 42.7, 43.4, 43.6, 40.4, 35.2, 27.5, 22.2],
    minTempsC: [9.2, 11.5, 15.2, 20.7, 26.1, 28.4, 29.4, 29.5, 26.2, 21.3, 15.5, 10.8],
  },
  jeddah: {
    maxTempsC: [28.8, 29.8, 31.7, 34.5, 37.1, 38.3, 39.4, 38.7, 37.4, 36.6, 33.3, 30.6],
    minTempsC: [18.8, 19.0, 20.2, 22.8, 25.0, 25.8, 27.6, 28.6, 27.3, 25.0, 22.9, 20.6],
  },
  dammam: {
    maxTempsC: [21.5, 23.6, 27.7, 33.5, 39.7, 43.0, 44.1, 43.5, 40.9, 36.6, 29.5, 23.8],
    minTempsC: [10.5, 12.1, 15.2, 20.0, 25.2, 27.9, 29.3, 29.1, 25.9, 22.2, 17.1, 12.4],
  },
  mecca: {
    maxTempsC: [30.9, 32.6, 35.4, 39.0, 42.4, 43.9, 43.2, 42.9, 42.9, 40.4, 35.6, 32.5],
    minTempsC: [19.2, 19.9, 21.8, 25.1, 28.1, 29.3, 29.8, 30.1, 29.2, 26.5, 23.4, 20.7],
  },
  medina: {
    maxTempsC: [24.4, 27.0, 30.8, 35.5, 39.7, 43.0, 43.0, 43.8, 42.3, 37.3, 30.4, 26.0],
    minTempsC: [12.1, 14.1, 17.4, 21.7, 25.9, 29.0, 29.8, 30.5, 28.6, 23.5, 18.0, 14.0],
  },
};

/** The temperature's position between the day's minimum (0) and maximum (1), from NOAA observations for 2022–2025. */
export const DAILY_CYCLE = {
  hours: [0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24],
  fractions: [0.29, 0.18, 0.08, 0.01, 0.25, 0.64, 0.88, 0.97, 0.94, 0.76, 0.56, 0.42, 0.29],
};
