import { getFollowCamera } from './camera';

const TALL_VIEWPORT = { height: 850, topInset: 200, bottomInset: 100 };

it('keeps the car above the bottom overlay on a short map', () => {
  expect(getFollowCamera({ ...TALL_VIEWPORT, height: 400 }, 0).carY).toBe(264);
});

it('zooms out to show a target 1500 m away', () => {
  expect(getFollowCamera(TALL_VIEWPORT, 0, 1500).zoomLevel).toBeLessThan(getFollowCamera(TALL_VIEWPORT, 0).zoomLevel);
});

it('zooms out when the banner leaves little of the road ahead', () => {
  const { zoomLevel } = getFollowCamera({ height: 520, topInset: 280, bottomInset: 100 }, 0);
  expect(zoomLevel).toBeLessThan(getFollowCamera(TALL_VIEWPORT, 0).zoomLevel);
});
