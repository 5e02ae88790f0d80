import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, sizes, spacing } from '../../../shared/design/tokens';
import type { ShipOperator } from '../../content/core';
import { useOperatorLink } from '../hooks/useOperatorLink';

interface ProvisionalNoticeProps {
  /** With an operator, the whole notice is a link to its website. */
  operator?: ShipOperator;
}

/** Slimmer than a Notice, because it stands above the times on every visit. */
export function ProvisionalNotice({ operator }: ProvisionalNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action, failureDialog } = useOperatorLink(operator);
  const content = (
    <>
      <Icon name="information-outline" size={20} color="warning" />
      <AppText variant="detail" style={styles.text}>
        <AppText variant="label" color="warning">
          {t('ships.provisional.title')}
        </AppText>{' '}
        {operator
          ? t('ships.provisional.checkWith', { operator: operator.name })
          : t('ships.provisional.checkWithOperator')}
      </AppText>
    </>
  );
  if (!action) return <View style={styles.notice}>{content}</View>;
  return (
    <>
      <Touchable role="link" onPress={action.onPress} style={styles.notice}>
        {content}
        <Icon name="open-in-new" size={20} color="warning" />
      </Touchable>
      {failureDialog}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1 },
}));
