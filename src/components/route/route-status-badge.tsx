import type { RouteStatus } from '@darbak/core/traffic-level';
import type { ReactNode } from 'react';
import { formatRouteStatus, isCrowdStatus } from '@/i18n/crowd-text';
import type { CrowdWarning } from '@/lib/prayer/holy-mosques';
import { Badge, StatusBadge } from '../ui/badge';

export function RouteStatusBadge({
  status,
  warning,
}: {
  status: RouteStatus;
  warning: CrowdWarning | null;
}): ReactNode {
  if (!isCrowdStatus(status, warning)) return <StatusBadge status={status} />;
  return <Badge tone="orange" label={formatRouteStatus(status, warning)} />;
}
