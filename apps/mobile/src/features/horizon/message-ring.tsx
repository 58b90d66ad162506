import { StyleSheet } from 'react-native';

import { MAX_RING_SCALE, StageRing } from './stage-ring';
import { Text } from '../../shared/components/text';

const DIAMETER = 204;

export function MessageRing({ livedPercent, message }: { livedPercent: number; message: string }) {
  return (
    <StageRing livedPercent={livedPercent} label={message} diameter={DIAMETER}>
      <Text variant="proseLarge" maxFontSizeMultiplier={MAX_RING_SCALE} style={styles.message}>
        {message}
      </Text>
    </StageRing>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '74%', lineHeight: 26, textAlign: 'center' },
});
