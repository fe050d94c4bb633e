import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { getTint } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  color?: ColorName;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, color = 'warning', icon = CircleAlert, action }: BannerProps): ReactNode {
  const theme = useTheme();
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: getTint(theme, color) }]}>
      <Icon icon={icon} color={color} />
      <Column fill gap={0} style={action ? styles.contentWithAction : styles.content}>
        <Text role="alert" color={color} style={styles.message}>
          {message}
        </Text>
        {action && <TextButton {...action} color="textStrong" />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.button, paddingHorizontal: 12 },
  content: { paddingVertical: 10 },
  contentWithAction: { paddingTop: 10 },
  message: { fontSize: 13, lineHeight: 18 },
});
