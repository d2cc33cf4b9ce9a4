import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';

type RequiredField = 'providerId' | 'kind' | 'names' | 'lat' | 'lng';

export function createPlaceRecord(fields: Pick<PlaceRecord, RequiredField> & Partial<PlaceRecord>): PlaceRecord {
  return {
    street: null,
    district: null,
    accessPoint: null,
    prominence: PROMINENCE.ordinary,
    isProminent: false,
    radiusM: 0,
    terminalIds: [],
    streetCoordinates: [],
    ...fields,
  };
}
