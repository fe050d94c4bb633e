import type { Goal } from '@niyam/core/goals/goals';
import type { RingValue } from '../charts/render/Ring';

import Car from 'lucide-react-native/icons/car';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plane from 'lucide-react-native/icons/plane';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';

import { calculateProgress } from '@niyam/core/goals/goals';

export const GOAL_APPEARANCES: Record<Goal['type'], Omit<RingValue, 'progress'> & { label: string }> = {
  emergency: { label: 'Emergency', icon: ShieldCheck, color: 'profit' },
  travel: { label: 'Travel', icon: Plane, color: 'long' },
  car: { label: 'Car', icon: Car, color: 'chartTertiary' },
  child: { label: 'Child’s future', icon: GraduationCap, color: 'warning' },
  custom: { label: 'Custom', icon: Target, color: 'short' },
};

export function getGoalRing(goal: Goal): RingValue {
  const { icon, color } = GOAL_APPEARANCES[goal.type];
  return { icon, color, progress: calculateProgress(goal) };
}
