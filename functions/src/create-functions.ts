import type { HttpsFunction } from 'firebase-functions/v2/https';
import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { createAccountFunctions } from './accounts/account-functions';
import { createAlertFunctions } from './alerts/alert-functions';
import { createContext, type Environment } from './context';
import { createLiveSpeedFunctions } from './live-speeds/live-speed-functions';
import { createAddressFunction } from './locations/address-function';
import { createReportFunctions } from './reports/report-functions';
import { createRoutingFunctions } from './routing/routing-functions';
import { createSearchFunctions } from './search/search-functions';
import { createTrafficFunctions } from './traffic/traffic-functions';
import { createWeatherFunction } from './weather/weather-function';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(environment: Environment): Record<string, HttpsFunction | ScheduleFunction> {
  const context = createContext(environment);
  return {
    ...createAccountFunctions(context),
    ...createAlertFunctions(context),
    ...createLiveSpeedFunctions(context),
    ...createReportFunctions(context),
    ...createRoutingFunctions(context),
    ...createSearchFunctions(context),
    ...createTrafficFunctions(context),
    getAddress: createAddressFunction(context),
    weather: createWeatherFunction(context),
  };
}
