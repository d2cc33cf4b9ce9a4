import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopChange } from '@/hooks/navigation/use-stop-change';
import type { FinishStop } from '@/hooks/navigation/use-stop-completion';
import { useServices } from '@/hooks/use-services';
import type { NumberedStop, StopOutcome } from '@/lib/navigation/trip-stops';
import { goToStop, restoreStop } from '@/store/navigation/navigation-session';
import { describeStopFailure } from '@/store/navigation/trip-text';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { shareArrival } from './share-arrival';

interface StopActionsProps {
  stop: NumberedStop;
  onDone: () => void;
}

interface RemainingStopActionsProps extends StopActionsProps {
  /** True when another stop comes first. */
  isLater: boolean;
  arriveAtMs: number;
  onFinishStop: FinishStop;
}

const BUTTON_PROPS = { tone: 'neutral', flexGrow: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 12 } as const;

/** A button for a change that needs a new route. Its failure shows on a line of its own. */
function RoutedAction({ kind, stop, onDone }: StopActionsProps & { kind: 'goNow' | 'restore' }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useStopChange(async (target: NumberedStop) => {
    await (kind === 'goNow' ? goToStop(target) : restoreStop(target));
    onDone();
  });
  return (
    <>
      <Button
        {...BUTTON_PROPS}
        tone="accent"
        label={t(`navigation.stops.${kind}`)}
        isBusy={isPending}
        onPress={() => mutate(stop)}
      />
      {error && <Banner tone="danger" message={describeStopFailure(error)} />}
    </>
  );
}

export function RemainingStopActions(props: RemainingStopActionsProps): ReactNode {
  const { stop, isLater, arriveAtMs, onFinishStop, onDone } = props;
  const { t } = useTranslation();
  const services = useServices();
  const outcomes: StopOutcome[] = stop.number === null ? ['cancelled'] : ['done', 'skipped', 'cancelled'];

  function finishStop(outcome: StopOutcome): void {
    onDone();
    onFinishStop(outcome, stop);
  }

  return (
    <>
      {isLater && <RoutedAction kind="goNow" stop={stop} onDone={onDone} />}
      <Row gap={6}>
        {outcomes.map((outcome) => (
          <Button
            key={outcome}
            {...BUTTON_PROPS}
            label={t(`navigation.stops.finish.${outcome}`)}
            onPress={() => finishStop(outcome)}
          />
        ))}
      </Row>
      <Button
        {...BUTTON_PROPS}
        label={t('navigation.share')}
        onPress={() => shareArrival(services, { destination: stop.place, arriveAtMs })}
      />
    </>
  );
}

export function PastStopActions(props: StopActionsProps): ReactNode {
  return (
    <>
      <RoutedAction kind="goNow" {...props} />
      <RoutedAction kind="restore" {...props} />
    </>
  );
}
