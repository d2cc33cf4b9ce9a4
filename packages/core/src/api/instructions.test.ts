import { getRoadNameAt, instructionSchema, migrateInstructionV1 } from './instructions';

const INSTRUCTION_V1 = { maneuver: 'slight-left', text: 'نص', spokenText: 'نطق', offsetM: 0, distanceM: 900 } as const;

describe('migrateInstructionV1', () => {
  it('derives type and modifier from the maneuver code', () => {
    expect(migrateInstructionV1(INSTRUCTION_V1)).toMatchObject({ type: 'slight-turn', modifier: 'left' });
  });

  it('keeps every version 1 field through the current schema', () => {
    expect(instructionSchema.parse(migrateInstructionV1(INSTRUCTION_V1))).toMatchObject(INSTRUCTION_V1);
  });
});

it.each([
  [0, 'شارع العليا'],
  [499, 'شارع العليا'],
  [500, 'طريق الملك فهد'],
  [900, null],
])('getRoadNameAt returns the name at %d m', (offsetM, expected) => {
  const unnamed = migrateInstructionV1(INSTRUCTION_V1);
  const instructions = [
    { ...unnamed, roadName: 'شارع العليا', roadNameChanges: [{ offsetM: 500, roadName: 'طريق الملك فهد' }] },
    { ...unnamed, offsetM: 900 },
  ];
  expect(getRoadNameAt(instructions, offsetM)).toBe(expected);
});
