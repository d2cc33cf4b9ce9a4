import type { ReportType } from '@darbak/core/api/reports';
import type { LucideIcon } from 'lucide-react-native';
import { CarFront, Construction, TriangleAlert } from '../ui/icons';
import type { Tone } from '../ui/tones';

export const REPORT_APPEARANCE: Record<ReportType, { icon: LucideIcon; tone: Tone }> = {
  accident: { icon: TriangleAlert, tone: 'red' },
  jam: { icon: CarFront, tone: 'orange' },
  closure: { icon: Construction, tone: 'grey' },
};
