import Slider from '@react-native-community/slider';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { useTheme } from '../../../shared/design/theme';
import { sizes, spacing } from '../../../shared/design/tokens';

interface ValueSliderProps {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number; step: number };
  /** Called while the thumb moves. */
  onPreview: (value: number) => void;
  /** Called when the thumb is released, and for a button or a screen reader's step. */
  onCommit: (value: number) => void;
}

/** A slider with step buttons, which wet fingers hit more easily than a thumb. */
export function ValueSlider(props: ValueSliderProps) {
  const { label, value, valueText, range, onPreview, onCommit } = props;
  const { min, max, step } = range;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSliding = useRef(false);
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <AppText style={styles.flexible}>{label}</AppText>
        <AppText variant="bodyStrong" isTabular>
          {valueText}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          tone="primary"
          label={t('anchor.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onCommit(Math.max(min, value - step))}
        />
        <Slider
          aria-label={label}
          aria-valuetext={valueText}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          thumbSize={24}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          onSlidingStart={() => {
            isSliding.current = true;
          }}
          onValueChange={(newValue) => (isSliding.current ? onPreview : onCommit)(newValue)}
          onSlidingComplete={(newValue) => {
            isSliding.current = false;
            onCommit(newValue);
          }}
          style={[styles.flexible, styles.slider]}
        />
        <IconButton
          icon="plus"
          tone="primary"
          label={t('anchor.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onCommit(Math.min(max, value + step))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingTop: spacing.md },
  labels: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
