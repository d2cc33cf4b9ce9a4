import { simulateDrive } from '@dev/simulators/drive';
import { createRoute, runMachine, TURN } from '@test/support/guidance-machine';

const ROUTE = createRoute([[0, 3000], [90, 1000]]); // prettier-ignore

describe('announcements', () => {
  const driveAt = (speedMps: number, guidance = ROUTE) =>
    runMachine(guidance, simulateDrive(guidance.path, { getSpeedMps: () => speedMps })).turnAnnouncements;

  it('come once per stage', () => {
    expect(driveAt(10).slice(1)).toMatchObject([
      { text: `بعد ثمانمئة متر، ${TURN}` },
      { text: `بعد مئتي متر، ${TURN}` },
      { text: TURN },
    ]);
  });

  it('come earlier at a higher speed', () => {
    expect(driveAt(30).at(-1)!.offsetM).toBeLessThan(driveAt(10).at(-1)!.offsetM - 100);
  });

  it('chain a turn that follows at once', () => {
    const guidance = createRoute([[0, 1000], [90, 40], [0, 1000]]); // prettier-ignore
    expect(driveAt(10, guidance)).toContainEqual(expect.objectContaining({ text: `${TURN}، ثم ${TURN}` }));
  });

  it('omit a stage that would follow the first mention closely', () => {
    const guidance = createRoute([[0, 1000], [90, 1000]]); // prettier-ignore
    expect(driveAt(10, guidance)).toMatchObject([
      { text: expect.stringContaining('كيلومتر') },
      { text: expect.stringContaining('مئتي') },
      { text: TURN },
    ]);
  });

  it('come once for a merge', () => {
    const guidance = createRoute([[0, 300], [10, 3000], [20, 1000]]); // prettier-ignore
    guidance.instructions[2].type = 'merge';
    expect(driveAt(25, guidance).filter((event) => 'stage' in event && event.instructionIndex === 2)).toHaveLength(1);
  });

  it.each([
    ['داخل النفق', 3200],
    ['عند نهاية النفق', 2970],
  ])('begin with «%s» when the tunnel ends at %i m', (expected, endM) => {
    const guidance = createRoute([[0, 3000], [90, 1000]], { portalsM: [2000, endM] }); // prettier-ignore
    expect(driveAt(10, guidance).at(-1)).toMatchObject({ text: `${expected}، ${TURN}` });
  });
});

describe('a roundabout whose exit is 84 m after its entry', () => {
  const firstTurn = { type: 'roundabout', lengthM: 84 } as const;
  const guidance = createRoute([[0, 250], [30, 500], [90, 500]], { firstTurn }); // prettier-ignore
  const driveTo = (endM: number) => runMachine(guidance, simulateDrive(guidance.path, { endM, getSpeedMps: () => 6 }));

  it('stays the next maneuver on the ring', () => {
    expect(driveTo(330).state.instructionIndex).toBe(1);
  });

  it('is followed by no announcement before the exit is near', () => {
    expect(driveTo(305).state.announced).toEqual(driveTo(250).state.announced);
  });

  it('has its exit announced', () => {
    expect(driveTo(330).state.announced).toMatchObject({ text: 'اخرج من الدوّار' });
  });

  it('gives way to the next maneuver after the exit', () => {
    expect(driveTo(355).turnAnnouncements.at(-1)).toMatchObject({ instructionIndex: 2 });
  });
});
