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
])('reads %j as %j', (tags, expected) => {
  expect(parseRoad({ highway: 'primary', ...tags })).toMatchObject(expected);
});
