import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getManeuverDistanceM } from '@/lib/navigation/guidance';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { InstructionRows } from '../route/instruction-list';
import { Sheet, type SheetControl } from '../ui/sheet';

/** Each step shows its distance from the car. */
export function StepsSheet({ trip: { guidance, state }, ...control }: SheetControl & { trip: ActiveTrip }): ReactNode {
  const { t } = useTranslation();
  const instructions = guidance.instructions
    .map((instruction, index) => ({ ...instruction, distanceM: getManeuverDistanceM(guidance, index, state.offsetM) }))
    .slice(state.instructionIndex);
  return (
    <Sheet title={t('navigation.remainingSteps')} {...control}>
      <InstructionRows instructions={instructions} />
    </Sheet>
  );
}
