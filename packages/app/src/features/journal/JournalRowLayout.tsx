import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';
import type { ColorName } from '../../theme/themes';
import type { TouchableProps } from '../../ui/Touchable';

import { StyleSheet, View } from 'react-native';

import { formatPnl } from '@niyam/core/currency/format';
import { FLAG_SHORT_TITLES } from '@niyam/core/discipline/flagText';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../../ui/layout';
import { PnlText } from '../../ui/PnlText';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { FLAG_STYLES } from '../../ui/trades/flagStyles';

export interface JournalRowControls extends Omit<TouchableProps, 'label' | 'children'> {
  /** An icon before the side bar. */
  leading?: ReactNode;
  /** An icon at the end of the row's touch target. */
  accessory?: ReactNode;
  /** A separate control after the row's touch target. */
  trailing?: ReactNode;
}

interface JournalRowLayoutProps extends JournalRowControls {
  title: string;
  sideLabel: string;
  sideColor: ColorName;
  details: string;
  flags: readonly Flag[];
  pnl: number | null;
  exitTime: string | null;
}

export function JournalRowLayout({
  title,
  sideLabel,
  sideColor,
  details,
  flags,
  pnl,
  exitTime,
  leading,
  accessory,
  trailing,
  ...touchableProps
}: JournalRowLayoutProps): ReactNode {
  const { colors } = useTheme();
  const flagTypes = [...new Set(flags.map((flag) => flag.type))];
  const label = [
    title,
    sideLabel,
    details,
    pnl === null ? 'open' : formatPnl(pnl),
    ...flagTypes.map((type) => FLAG_SHORT_TITLES[type]),
  ].join(', ');

  return (
    <Row>
      <Touchable label={label} style={styles.row} {...touchableProps}>
        {leading}
        <View style={[styles.sideBar, { backgroundColor: colors[sideColor] }]} />
        <Column fill gap={2}>
          <Row wrap gap={0} align="flex-start" style={styles.line}>
            <Row wrap gap={2} style={styles.titles}>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              {flagTypes.map((type) => (
                <Tag key={type} label={FLAG_SHORT_TITLES[type]} color={FLAG_STYLES[type].color} />
              ))}
            </Row>
            {pnl !== null && <PnlText paise={pnl} />}
          </Row>
          <Row align="flex-start">
            <Text variant="caption" fill>
              <Text variant="caption" color={sideColor}>
                {sideLabel}
              </Text>
              {` · ${details}`}
            </Text>
            {exitTime !== null && <Text variant="caption">{exitTime}</Text>}
          </Row>
        </Column>
        {accessory}
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 11 },
  sideBar: { width: 3, alignSelf: 'stretch', borderRadius: 2 },
  line: { columnGap: 8 },
  titles: { flexGrow: 1, flexBasis: 120, maxWidth: '100%', columnGap: 7 },
});
