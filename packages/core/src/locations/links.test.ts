import { CITIES } from '../cities';
import { parseMessage } from './message';

const PIN = { lat: expect.closeTo(21.5812, 3), lng: expect.closeTo(39.1654, 3) };
const GOOGLE = 'https://www.google.com/maps';
const parseText = (text: string) => parseMessage(text, CITIES.riyadh.centre);

it.each([
  'maps.google.com/?q=21.5812%2C39.1654',
  'HTTPS://MAPS.GOOGLE.COM.SA/maps?hl=ar&amp;q=21.5812,+39.1654',
  'https://maps.google.com/?q=21.5812, 39.1654',
  'https://maps.google.com/?q=٢١٫٥٨١٢,٣٩٫١٦٥٤',
  'https://maps.google.com/?q=21,5812,39,1654',
  'https://maps.google.com/?ll=21.5000,39.2000&q=Shop@21.5812,39.1654',
  'https://maps.google.com/maps?q=loc:21.5812,39.1654%20(Gate%2021.30,%2039.25)',
  `${GOOGLE}/search/?api=1&query=21.5812%2C39.1654`,
  `${GOOGLE}/search/21.5812,+39.1654?entry=tts`,
  `${GOOGLE}/place/21%C2%B034'52.3%22N+39%C2%B009'55.4%22E/@21.5000,39.2000,17z`,
  `${GOOGLE}/place/B/@21.5,39.2,9z/data=!4m10!1m4!3m3!8m2!3d21.4000!4d39.3000!3m4!1s0x1:0x1!8m2!3d21.5812!4d39.1654`,
  `${GOOGLE}/place/فرع+2ب/@21.5,39.2,9z/data=!3m1!8m2!3d21.5812!4d39.1654`,
  `${GOOGLE}/place/H5J8%2BF5+Shop,+Jeddah/data=!4m2!3m1!1s0x1:0x1`,
  'https://consent.google.com/m?continue=https://maps.google.com/?q%3D21.5812,39.1654&gl=SA',
  'https://l.facebook.com/l.php?u=https%3A%2F%2Fmaps.apple.com%2F%3Fll%3D21.5812%252C39.1654',
  'https://maps.googleapis.com/maps/api/staticmap?center=21.5,39.2&markers=color:red%7C21.5812,39.1654',
  'comgooglemaps://?q=21.5812,39.1654',
  'https://maps.apple.com/?q=Shop&sll=21.5000,39.2000&ll=21.5812,39.1654',
  'https://waze.com/ul?ll=21.5812%2C39.1654&z=10',
  'https://www.openstreetmap.org/?mlat=21.5812&mlon=39.1654#map=12/21.5000/39.2000',
  'https://www.bing.com/maps?cp=21.5000~39.2000&sp=point.21.5812_39.1654_Shop',
  'https://yandex.com/maps/?ll=39.2000,21.5000&pt=39.1654,21.5812',
  'https://2gis.sa/jeddah/geo/39.1654,21.5812',
  'https://share.here.com/l/21.5812,39.1654,Shop',
  'https://plus.codes/7GHXH5J8+F5',
  'geo:21.5812,39.1654,12;u=35',
  'geo:0,0?q=21.5812,39.1654(البيت)',
  'geo:21.5812,39.1654?q=(Shop)',
])('reads the pin of %s', (text) => {
  expect(parseText(text)).toMatchObject({ locations: [{ point: PIN, caveat: undefined }], unreadLines: [] });
});

it.each([
  `${GOOGLE}/dir/21.4000,39.3000/21.5812,39.1654/`,
  `${GOOGLE}/dir//'21.5812,39.1654'/@21.5000,39.2000,16z`,
  `${GOOGLE}/dir/A/B/@21.5,39.2,16z/data=!4m15!4m14!1m8!2m2!1d39.3!2d21.4!3m4!1m2!1d39.2!2d21.5!3s0x3!1m3!2m2!1d39.1654!2d21.5812!3e0`,
  `${GOOGLE}/dir/21.4000,39.3000/B/data=!4m10!4m9!1m1!4e1!1m5!1m4!1s0x1:0x1!8m2!3d21.5812!4d39.1654!3e0`,
  `${GOOGLE}/dir/?api=1&destination=21.5812,39.1654&waypoints=21.5000,39.2000`,
  'https://maps.google.com/maps?saddr=21.4000,39.3000&daddr=21.5000,39.2000+to:21.5812,39.1654',
  'google.navigation:q=21.5812,39.1654&mode=d',
  'https://www.waze.com/live-map/directions?from=ll.21.4000%2C39.3000&to=ll.21.5812%2C39.1654',
  'https://www.openstreetmap.org/directions?route=21.4000,39.3000;21.5812,39.1654',
  'https://www.openstreetmap.org/directions?from=21.4000,39.3000&to=21.5812,39.1654',
  'https://osmand.net/map/?start=21.4000,39.3000&end=21.5812,39.1654&profile=car#15/21.5/39.2',
  'https://www.bing.com/maps?rtp=pos.21.4000_39.3000~pos.21.5812_39.1654',
  'https://yandex.com/maps/?rtext=21.4000,39.3000~21.5812,39.1654',
  'https://wego.here.com/directions/drive/A:21.4000,39.3000/B:21.5812,39.1654?map=21.5,39.2,15',
  'https://m.uber.com/ul/?pickup%5Blatitude%5D=21.4&dropoff%5Blatitude%5D=21.5812&dropoff%5Blongitude%5D=39.1654',
])('reads the destination of %s', (text) => {
  expect(parseText(text)).toMatchObject({ locations: [{ point: PIN, caveat: undefined }], unreadLines: [] });
});

it.each([
  `${GOOGLE}/@21.5812,39.1654,17z`,
  `${GOOGLE}/@21.5812,39.1654,450m/data=!3m1!1e3`,
  `${GOOGLE}/place/Shop/@21.5812,39.1654,17z`,
  'https://www.openstreetmap.org/#map=17/21.5812/39.1654',
  'https://osmand.net/map/#17/21.5812/39.1654',
  'https://wego.here.com/?map=21.5812,39.1654,17,normal',
  'geo:21.5812,39.1654?q=Shop',
])('marks the point of %s as a view centre', (text) => {
  expect(parseText(text).locations).toMatchObject([{ point: PIN, caveat: 'viewCentre' }]);
});

it.each([
  `${GOOGLE}/@21.5812,39.1654,10z`,
  `${GOOGLE}/@21.5812,39.1654,45000m`,
  `${GOOGLE}/dir/21.4000,39.3000/`,
  `${GOOGLE}/dir/21.4000,39.3000//@21.5000,39.2000,16z`,
  `${GOOGLE}/dir/21.4000,39.3000/Shop/@21.5000,39.2000,16z`,
  `${GOOGLE}/dir/21.4000,39.3000/Big Shop/@21.5000,39.2000,16z`,
  `${GOOGLE}/dir/A/B/@21.5000,39.2000,16z/data=!4m6!4m5!1m3!2m2!1d39.3000!2d21.4000!1m0`,
  'https://maps.google.com/maps?saddr=21.4000,39.3000&ll=21.5000,39.2000',
  'https://maps.google.com/?q=0.000000,0.000000',
  'https://maps.google.com/?q=95.5812,39.1654',
  'https://maps.apple.com/?q=Shop&sll=21.5000,39.2000',
  'https://maps.apple.com/directions?source=21.4000,39.3000',
  'https://www.waze.com/live-map/directions?from=ll.21.4000%2C39.3000&to=place.ChIJ',
  'https://www.openstreetmap.org/directions?route=21.4000,39.3000;#map=17/21.5000/39.2000',
  'https://wego.here.com/directions/drive/A:21.4000,39.3000',
  'https://example.com/%D9%85%D9',
  'https://example.com/sizes/12.5,30.5',
  'taxi://?pickup=21.4000,39.3000',
  'geo:0,0',
])('finds no location in %s', (text) => {
  const { locations, unreadLines } = parseText(text);
  expect(locations).toEqual([]);
  expect(unreadLines).toContainEqual(expect.objectContaining({ reason: 'link_without_location' }));
});

it.each(['maps.app.goo.gl/x7Kq2?g_st=iw', 'goo.gl/maps/x7Kq2', 'maps.apple/p/x7Kq2', 'waze.com/ul/hsv8wrvb3k'])(
  'returns the URL of the shortened link %s',
  (text) => {
    expect(parseText(`الموقع: ${text}.`).unreadLines).toMatchObject([
      { reason: 'shortened_link', url: `https://${text}` },
    ]);
  },
);

it("decodes the geohash of Waze's short link", () => {
  expect(parseText('https://waze.com/ul/hsggfg0xre').locations).toMatchObject([{ point: PIN }]);
});

it('keeps the axis order that a link defines', () => {
  expect(parseText('geo:39.1654,21.5812').locations).toMatchObject([{ point: { lat: 39.1654, lng: 21.5812 } }]);
});

it.each([`${GOOGLE}/place/Red+Sea+Mall/data=!4m2!3m1!1s0x1:0x1`, 'geo:0,0?q=Red%20Sea%20Mall'])(
  'returns the place name of %s',
  (text) => {
    expect(parseText(text).unreadLines).toMatchObject([{ label: 'Red Sea Mall' }]);
  },
);
