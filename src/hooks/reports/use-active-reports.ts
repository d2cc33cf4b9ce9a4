import type { Report } from '@darbak/core/api/reports';
import { useShallow } from 'zustand/react/shallow';
import { useReports } from '@/store/reports/use-reports';
import { useServerNowMs } from '../device/use-now';

export function useActiveReports(): Report[] {
  const nowMs = useServerNowMs();
  return useReports(useShallow(({ reports }) => reports.filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs)));
}
