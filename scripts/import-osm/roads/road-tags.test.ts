import { parseRoad } from './road-tags';

it.each([
  [{ highway: 'primary' }, { freeFlowKmh: 65, speedLimitKmh: null }],
  [{ maxspeed: '80' }, { freeFlowKmh: 72, speedLimitKmh: 80 }],
  [{ maxspeed: '٨٠' }, { speedLimitKmh: 80 }],
  [{ maxspeed: '50 mph' }, { speedLimitKmh: 80 }],
  [{ maxspeed: 'signals' }, { speedLimitKmh: null }],
  [{ highway: 'motorway' }, { isOneWay: true }],
  [{ junction: 'roundabout' }, { isOneWay: true, isRoundabout: true }],
  [{ access: 'no', motorcar: 'yes' }, { isDestinationOnly: false }],
  [{ name: 'King Fahd Road', 'name:ar': 'طريق الملك فهد' }, { name: 'طريق الملك فهد' }],
  [{ name: 'طريق الملك فهد - King Fahd Road' }, { name: 'طريق الملك فهد' }],
  [{ name: 'road_16' }, { name: null }],
  [{ name: 'Al Qana use for Riyadh Bus' }, { name: 'Al Qana' }],
  [{ name: 'طريق الملك عبدالعزيز الفرعي', 'name:en': 'BRT 11 King Abdulaziz Branch Road' }, { isPrivate: false }],
  [{ name: 'Al Bustan' }, { name: 'Al Bustan' }],
  [{ highway: 'road' }, { roadClass: 'residential', freeFlowKmh: 25 }],
  [{ surface: 'asphalt' }, { freeFlowKmh: 65 }],
  [{ surface: 'compacted' }, { freeFlowKmh: 50 }],
  [{ surface: 'unpaved', maxspeed: '80' }, { freeFlowKmh: 30 }],
  [{ surface: 'dirt', highway: 'residential' }, { freeFlowKmh: 15 }],
  [{ surface: 'sand', highway: 'residential' }, { freeFlowKmh: 10 }],
  [{ bridge: 'viaduct' }, { isBridge: true }],
  [{ access: 'private' }, { isPrivate: true, isDestinationOnly: true }],
  [{ access: 'private; customers' }, { isPrivate: false, isDestinationOnly: true }],
  [{ access: 'private', motor_vehicle: 'unknown' }, { isPrivate: true }],
  [{ 'motor_vehicle:backward': 'no' }, { isOneWay: true }],
  [{ access: 'no', 'motorcar:forward': 'yes' }, { isOneWay: true }],
  [{ 'oneway:motor_vehicle': 'yes' }, { isOneWay: true }],
])('reads %j as %j', (tags, expected) => {
  expect(parseRoad({ highway: 'primary', ...tags })).toMatchObject(expected);
});

it.each([
  { access: 'no' },
  { access: 'military' },
  { motor_vehicle: 'agricultural;forestry' },
  { oneway: 'yes', 'vehicle:forward': 'no' },
  { highway: 'busway' },
  { name: 'BRT 13' },
  { name: 'BRT11 & BRT12' },
  { name: 'Riyadh Bus Route' },
  { 'name:en': 'Riyadh Bus Route' },
  { name: 'طريق الملك فهد', 'name:en': 'King Fahd Road (Bus Only)' },
])('rejects %j', (tags) => {
  expect(parseRoad({ highway: 'primary', ...tags })).toBeNull();
});
