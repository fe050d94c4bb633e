import type { ExpenseCategory } from '@niyam/core/expenses/schema';
import type { Tile } from '../../ui/form/TileField';
import type { ListRowProps } from '../../ui/ListRow';

import Bus from 'lucide-react-native/icons/bus';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';

const DEFAULT_ICON: Tile = { label: 'Shapes', icon: Shapes, color: 'textMuted' };

/** Keyed by the name that a category stores in `icon`. */
export const CATEGORY_ICONS: Record<string, Tile> = {
  'shopping-bag': { label: 'Shopping', icon: ShoppingBag, color: 'short' },
  'shopping-basket': { label: 'Basket', icon: ShoppingBasket, color: 'profit' },
  utensils: { label: 'Cutlery', icon: Utensils, color: 'warning' },
  coffee: { label: 'Coffee', icon: Coffee, color: 'stopLoss' },
  fuel: { label: 'Fuel pump', icon: Fuel, color: 'chartTertiary' },
  'receipt-indian-rupee': { label: 'Receipt', icon: ReceiptIndianRupee, color: 'long' },
  house: { label: 'House', icon: House, color: 'short' },
  zap: { label: 'Electricity', icon: Zap, color: 'warning' },
  smartphone: { label: 'Phone', icon: Smartphone, color: 'chartTertiary' },
  bus: { label: 'Bus', icon: Bus, color: 'stopLoss' },
  plane: { label: 'Plane', icon: Plane, color: 'long' },
  pill: { label: 'Medicine', icon: Pill, color: 'short' },
  'graduation-cap': { label: 'Education', icon: GraduationCap, color: 'stopLoss' },
  clapperboard: { label: 'Films', icon: Clapperboard, color: 'chartTertiary' },
  gift: { label: 'Gift', icon: Gift, color: 'short' },
  'credit-card': { label: 'Card', icon: CreditCard, color: 'warning' },
  umbrella: { label: 'Insurance', icon: Umbrella, color: 'long' },
  'chart-candlestick': { label: 'Trading', icon: ChartCandlestick, color: 'profit' },
  'paw-print': { label: 'Pets', icon: PawPrint, color: 'stopLoss' },
  shapes: DEFAULT_ICON,
};

const ICONS_BY_NAME = new Map(Object.entries(CATEGORY_ICONS));

/** A category that comes from a later release can name an icon that this one lacks. */
export function getCategoryIcon(category: Pick<ExpenseCategory, 'icon'>): Tile {
  return ICONS_BY_NAME.get(category.icon) ?? DEFAULT_ICON;
}

/** The `ListRow` props that identify a category. */
export function getCategoryRowProps(
  category: Pick<ExpenseCategory, 'name' | 'icon'>,
): Pick<ListRowProps, 'title' | 'icon' | 'iconColor'> {
  const { icon, color } = getCategoryIcon(category);
  return { title: category.name, icon, iconColor: color };
}
