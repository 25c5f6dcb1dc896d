import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { getMaxFontScale, type TextVariant, typography } from '../tokens/typography';

export type TextColor = 'text' | 'secondaryText' | 'action' | 'onAction' | 'error';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], flexShrink: 1 }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

export function Label(props: TextProps): ReactNode {
  return <Text variant="label" color="secondaryText" {...props} />;
}

export function Heading(props: TextProps): ReactNode {
  return <Text variant="subheading" role="heading" {...props} />;
}
