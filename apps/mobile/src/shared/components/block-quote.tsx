import { spacing } from '@firsthand/design-tokens';
import { View } from 'react-native';

import { Text } from './text';
import { createStylesHook } from '../theme/theme';

interface BlockQuoteProps {
  label: string;
  text: string;
}

/** Quotes something written earlier, under a label that says where it came from. */
export function BlockQuote({ label, text }: BlockQuoteProps) {
  return (
    <View style={useStyles().quote}>
      <Text variant="overline" color="textTertiary">
        {label}
      </Text>
      <Text variant="prose">{text}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: { gap: spacing.xs, paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colors.accent },
}));
