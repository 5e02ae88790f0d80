import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes, spacing } from '../design/tokens';

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent(props: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.container}
      {...props}
    />
  );
}

/** `container` is also the `contentContainerStyle` of a screen's FlatList. */
export const contentStyles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
