import type { HoldingClass } from '@niyam/core/netWorth/holdings';
import type { Tile } from '../../ui/form/TileField';

import Building from 'lucide-react-native/icons/building';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Shapes from 'lucide-react-native/icons/shapes';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Vault from 'lucide-react-native/icons/vault';

export const CLASS_APPEARANCES: Record<HoldingClass, Tile> = {
  bank: { label: 'Bank accounts', icon: Landmark, color: 'short' },
  fd: { label: 'Fixed deposits', icon: Vault, color: 'long' },
  mutual_fund: { label: 'Mutual funds', icon: ChartPie, color: 'profit' },
  stock: { label: 'Stocks', icon: ChartCandlestick, color: 'stopLoss' },
  property: { label: 'Property', icon: Building, color: 'chartTertiary' },
  gold: { label: 'Gold', icon: Coins, color: 'warning' },
  retirement: { label: 'EPF, PPF and NPS', icon: Umbrella, color: 'text' },
  loan: { label: 'Loans', icon: HandCoins, color: 'loss' },
  other: { label: 'Other assets', icon: Shapes, color: 'textMuted' },
};

export function getHoldingNoun(holdingClass: HoldingClass): string {
  return holdingClass === 'loan' ? 'loan' : 'asset';
}
