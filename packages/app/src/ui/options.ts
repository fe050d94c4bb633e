import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../theme/themes';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
