import { movePoint } from '@darbak/core/geo';
import { range } from 'es-toolkit';
import { simulateDrive } from '@dev/simulators/drive';
import { createRoute, runMachine, TURN } from '@test/support/guidance-machine';
import { applyTick, switchRoute } from './state-machine';

const ROUTE = createRoute([[0, 3000], [90, 1000]]); // prettier-ignore
const INPUTS = [...simulateDrive(ROUTE.path, { endM: 300 }), ...range(21_000, 200_000, 1000)];

it('still announces the turn at the end of a tunnel', () => {
  const tunnel = createRoute([[0, 3000], [90, 1000]], { portalsM: [300, 3000] }); // prettier-ignore
  expect(runMachine(tunnel, INPUTS).turnAnnouncements.at(-1)).toMatchObject({ text: `عند نهاية النفق، ${TURN}` });
});

it('reports the loss while the car is stopped', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 0, getSpeedMps: () => 0 });
  expect(runMachine(ROUTE, [...fixes, 5000]).state).toMatchObject({ isEstimated: true, offsetM: 0 });
});

it('estimates progress after one stray location', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 300 });
  Object.assign(fixes[20], movePoint(fixes[20], 90, 80));
  expect(runMachine(ROUTE, [...fixes, 25_000]).state).toMatchObject({
    isEstimated: true,
    offsetM: expect.closeTo(375, 0),
  });
});

it('reports the loss without moving a car that was leaving the route', () => {
  const fixes = simulateDrive(ROUTE.path, { endM: 300 });
  for (const fix of fixes.slice(15)) Object.assign(fix, movePoint(fix, 90, 80));
  expect(runMachine(ROUTE, [...fixes, 25_000]).state).toMatchObject({
    isEstimated: true,
    position: { lng: fixes[20].lng },
  });
});

it.each([8, 14])('repeats a turn that was spoken from an estimate, when GPS returns before it after %i s', (gapS) => {
  const fixes = simulateDrive(ROUTE.path, { endM: 2850 });
  const { timeMs } = fixes.at(-1)!;
  const ticks = range(1, gapS).map((second) => timeMs + second * 1000);
  const [laterFix] = simulateDrive(ROUTE.path, { startM: 2960, startMs: timeMs + gapS * 1000, getSpeedMps: () => 4 });
  expect(runMachine(ROUTE, [...fixes, ...ticks, laterFix]).turnAnnouncements.slice(-2)).toMatchObject([
    { text: TURN },
    { text: TURN, index: fixes.length + ticks.length },
  ]);
});

it('stops estimating after 12 s outside a tunnel', () => {
  expect(runMachine(ROUTE, INPUTS).state).toMatchObject({ isEstimated: true, offsetM: expect.closeTo(480, 0) });
});

it('continues the estimate across a gap of 260 m between two tunnels', () => {
  const tunnels = createRoute([[0, 3000], [90, 1000]], { portalsM: [300, 1000, 1260, 2000] }); // prettier-ignore
  expect(runMachine(tunnels, INPUTS).state.offsetM).toBeGreaterThan(2000);
});

it.each([
  ['27 m after the tunnel', 1473],
  ['inside the tunnel', 2500],
])('keeps a turn %s until a location confirms it', (_, endM) => {
  const tunnel = createRoute([[0, 1500], [90, 2000], [0, 500]], { portalsM: [300, endM] }); // prettier-ignore
  expect(runMachine(tunnel, INPUTS).state.instructionIndex).toBe(1);
});

it('continues the estimate on a route that is adopted inside a tunnel', () => {
  const tunnel = createRoute([[0, 3000], [90, 1000]], { portalsM: [1, 3000] }); // prettier-ignore
  const { state } = runMachine(tunnel, [...simulateDrive(tunnel.path, { endM: 300 }), 30_000]);
  expect(applyTick(tunnel, switchRoute(state, 30_000), 40_000).state.offsetM).toBeCloseTo(150, 0);
});

it('passes a turn at the entrance of a tunnel', () => {
  const tunnel = createRoute([[0, 320], [90, 2000], [0, 500]], { portalsM: [300, 2000] }); // prettier-ignore
  expect(runMachine(tunnel, INPUTS).state.instructionIndex).toBe(2);
});

it('announces a second turn in a tunnel together with the first', () => {
  const tunnel = createRoute([[0, 1500], [90, 600], [0, 500]], { portalsM: [300, 2500] }); // prettier-ignore
  expect(runMachine(tunnel, INPUTS).turnAnnouncements.at(-1)).toMatchObject({ lastInstructionIndex: 2 });
});
