import type { Place } from '@darbak/core/api/search';
import type { ReactNode } from 'react';
import type { CommuteRole } from '@/lib/commute/commute-places';
import { Card, Row } from '../ui/layout';
import { CommutePlaceButton } from './commute-place-button';

interface CommutePlaceTilesProps {
  roles: readonly CommuteRole[];
  onSelect: (place: Place) => void;
}

/** Home and Work side by side. */
export function CommutePlaceTiles({ roles, onSelect }: CommutePlaceTilesProps): ReactNode {
  return (
    <Row alignItems="stretch">
      {roles.map((role) => (
        <Card key={role} flex={1} flexDirection="row" paddingVertical={0} paddingHorizontal={10}>
          <CommutePlaceButton role={role} onSelect={onSelect} />
        </Card>
      ))}
    </Row>
  );
}
