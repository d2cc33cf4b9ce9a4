import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { describeStopFailure } from '@/store/navigation/trip-text';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { announceNotice } from '@/store/navigation/voice';
import { useServices } from '../use-services';

/** The caller shows `error`. A failure that arrives after the caller has unmounted is announced instead. */
export function useStopChange<Input>(
  changeStops: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const services = useServices();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  return useMutation({
    mutationFn: changeStops,
    onError: (error) => {
      if (!isMountedRef.current && getActiveTrip()) announceNotice(services, describeStopFailure(error));
    },
  });
}
