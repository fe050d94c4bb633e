import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../options';
import type { FieldProps } from './FieldFrame';

import { useController } from 'react-hook-form';

import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type Tile = Required<Omit<Option<string>, 'value'>>;

interface TileFieldProps<Values extends FieldValues, Value extends string> extends Pick<
  FieldProps<Values>,
  'control' | 'name' | 'label'
> {
  tiles: Record<Value, Tile>;
  /** Leaves each tile's label to the screen reader. */
  isIconOnly?: boolean;
  onChange?: (value: Value) => void;
}

/** A grid of icon tiles, of which one is selected. */
export function TileField<Values extends FieldValues, Value extends string>({
  control,
  name,
  label,
  tiles,
  isIconOnly,
  onChange,
}: TileFieldProps<Values, Value>): ReactNode {
  const styles = useStyles();
  const { field } = useController({ control, name });

  function selectValue(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {(Object.keys(tiles) as Value[]).map((value) => {
        const tile = tiles[value];
        const isSelected = value === field.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={tile.label}
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={[styles.tile, isIconOnly && styles.iconTile, isSelected && styles.selected]}
          >
            <Icon icon={tile.icon} color={tile.color} size={22} />
            {!isIconOnly && (
              <Text variant="caption" align="center" color={isSelected ? 'textStrong' : 'text'}>
                {tile.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceRaised },
  iconTile: { flexBasis: '17%' },
}));
