import type { ReactNode } from 'react';
import type { TextProps } from './Text';

import { useWindowDimensions, View } from 'react-native';

import { TEXT_STYLES } from '../theme/tokens';
import { Text } from './Text';
import { useLayoutWidth } from './useLayoutWidth';

/** Inter SemiBold's tabular digits and separators, as fractions of the font size. */
const DIGIT_WIDTH_EM = 0.67;
const SEPARATOR_WIDTH_EM = 0.3;

function estimateWidthEm(text: string): number {
  const separatorCount = text.replace(/[^,. ·]/g, '').length;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

interface FittedTextProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  children: string;
}

/** A figure on one line. It takes its parent's width, and its font shrinks to fit while the line height stays. */
export function FittedText({ variant = 'headline', children, ...props }: FittedTextProps): ReactNode {
  const [width, handleLayout] = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const fittedSize = width > 0 ? width / estimateWidthEm(children) / fontScale : Infinity;
  return (
    <View onLayout={handleLayout}>
      <Text
        variant={variant}
        numberOfLines={1}
        style={{ fontSize: Math.min(TEXT_STYLES[variant].fontSize, fittedSize) }}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}
