import { weatherEndpoint } from '@darbak/core/api/weather';
import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { Context } from '../context';
import { createHttpFunction } from '../http/http-function';
import { requireCity } from '../refusal';
import { getExpectedWeather } from './expected-weather';

export function createWeatherFunction(context: Context): HttpsFunction {
  return createHttpFunction(context, weatherEndpoint, {}, (request) =>
    getExpectedWeather('city' in request ? request.city : requireCity(request, 'lat, lng'), context.getNowMs()),
  );
}
