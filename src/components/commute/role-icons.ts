import type { LucideIcon } from 'lucide-react-native';
import type { CommuteRole } from '@/lib/commute/commute-places';
import { BriefcaseBusiness, House } from '../ui/icons';

export const ROLE_ICONS: Record<CommuteRole, LucideIcon> = { home: House, work: BriefcaseBusiness };
