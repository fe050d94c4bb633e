import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';
import type { TouchableProps } from './Touchable';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Icon, IconBadge } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

export interface ListRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  titleColor?: ColorName;
  value?: string;
  valueColor?: ColorName;
  hasChevron?: boolean;
  /** Decoration inside the row's touch target. */
  accessory?: ReactNode;
  /** A separate control after the row's touch target. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  titleColor,
  value,
  valueColor,
  hasChevron,
  accessory,
  trailing,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompact();
  const content = (
    <>
      {icon && <IconBadge icon={icon} color={iconColor} />}
      <Row fill wrap gap={0} justify="space-between" style={styles.texts}>
        <Column gap={1} style={[styles.titles, isCompact && styles.compactTitles]}>
          <Text variant="strong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="strong" color={valueColor}>
            {value}
          </Text>
        ) : null}
      </Row>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return (
    <Row>
      {touchableProps.onPress ? (
        <Touchable label={[title, subtitle, value].filter(Boolean).join(', ')} style={styles.row} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 52, paddingVertical: 10 },
  texts: { columnGap: SPACING.gap },
  // A value that would leave the titles less than this width wraps below them.
  // No `flexShrink`: Yoga ignores the basis of a row's only child that both grows and shrinks.
  titles: { flexGrow: 1, flexBasis: 100, maxWidth: '100%' },
  compactTitles: { flexBasis: 140 },
});
