import type { ReactNode } from 'react';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { useBackButton } from '../../ui/useBackButton';

export function SearchBar({
  onChangeText,
  onClose,
}: {
  onChangeText: (query: string) => void;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  useBackButton(onClose);
  return (
    <Row style={styles.bar}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        accessibilityLabel="Search trades"
        placeholder="Contract, tag or note"
        keyboardAppearance={themeName}
        placeholderTextColor={colors.textMuted}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        underlineStyle={styles.underline}
        style={styles.input}
      />
      <IconButton icon={X} label="Close search" onPress={onClose} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { paddingLeft: 12, borderRadius: RADII.field, backgroundColor: colors.surfaceRaised },
  input: { flex: 1, height: MIN_TOUCH_SIZE, paddingHorizontal: 0, backgroundColor: 'transparent' },
  underline: { display: 'none' },
}));
