import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/design/tokens';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>>;

/** A setting with a few values, as a row of a ListGroup. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
