import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { shadows, spacing } from '../../../shared/design/tokens';

/** The card lies over the chart, and at 200 % it would cover the boat. */
const MAX_FONT_SCALE = 1.3;

interface OfferCardProps {
  title: string;
  message: string;
  leading?: ReactNode;
  /** Between the message and the card's lower edge. */
  footer?: ReactNode;
  /** The buttons beside the texts. */
  children: ReactNode;
}

export function OfferCard({ title, message, leading, footer, children }: OfferCardProps) {
  return (
    <Card style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </AppText>
        {footer}
      </View>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row' },
});
