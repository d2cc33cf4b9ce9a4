import { CITIES } from '@darbak/core/cities';
import { sampleDataset } from '@test/support/sample-dataset';
import { createSearchHandler } from './search-handler';

const searchFromRiyadh = (query: string) => createSearchHandler(sampleDataset)({ ...CITIES.riyadh.centre, query });

it('lists every location of a message from another city', () => {
  expect(searchFromRiyadh('21.5812, 39.1654\n21.6012, 39.1554').results).toHaveLength(2);
});

it.each([
  ['https://www.google.com/maps/@24.7301,46.6702,17z', true],
  ['https://maps.google.com/?q=24.7301,46.6702', false],
])('sets isApproximate of %s to %s', (query, isApproximate) => {
  expect(searchFromRiyadh(query)).toMatchObject({ isApproximate });
});

it('searches the address beside a shortened link', () => {
  const { bestMatch, results } = searchFromRiyadh('طريق العروبة، الرياض https://maps.app.goo.gl/x7');
  expect((bestMatch ?? results[0]).name).toBe('طريق العروبة');
});
