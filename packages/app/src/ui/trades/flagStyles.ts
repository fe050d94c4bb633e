import type { LucideIcon } from 'lucide-react-native';
import type { FlagType } from '@niyam/core/discipline/flags';
import type { ColorName } from '../../theme/themes';

import Layers from 'lucide-react-native/icons/layers';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';

export const FLAG_STYLES: Record<FlagType, { icon: LucideIcon; color: ColorName }> = {
  revenge: { icon: Timer, color: 'warning' },
  stoploss: { icon: ShieldAlert, color: 'stopLoss' },
  overtrading: { icon: Layers, color: 'warning' },
  dailyloss: { icon: OctagonAlert, color: 'loss' },
};
