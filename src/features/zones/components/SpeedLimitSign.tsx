import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook } from '../../../shared/design/theme';
import { radii } from '../../../shared/design/tokens';

const SIGN_SIZE = 44;

interface SpeedLimitSignProps {
  limitKmh: number;
}

/** The square, red-framed sign of the waterways. Decorative: the text beside it has the limit. */
export function SpeedLimitSign({ limitKmh }: SpeedLimitSignProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sign}>
      <AppText variant="title" isTabular allowFontScaling={false}>
        {limitKmh}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sign: {
    minWidth: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.danger,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    boxShadow: `0px 0px 0px 2px ${colors.surface}`,
  },
}));
