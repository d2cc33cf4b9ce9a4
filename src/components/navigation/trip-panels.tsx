import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { BottomPanel } from '../ui/layout';

export interface TripPanelProps {
  trip: ActiveTrip;
  onEnd: () => void;
}

/** Scrolls `children` above a fixed `footer`, and leaves enough of the map to show the car. */
export function TallPanel({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactNode {
  return (
    <BottomPanel paddingTop={16} paddingHorizontal={16} gap={12} maxHeight="72%">
      <ScrollView contentContainerStyle={{ gap: 10 }}>{children}</ScrollView>
      {footer}
    </BottomPanel>
  );
}
