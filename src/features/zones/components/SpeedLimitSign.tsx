import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useTheme } from '../../../shared/design/theme';

interface SpeedLimitSignProps {
  limitKmh: number;
  size: number;
}

/** The square, red-framed sign of the waterways. Decorative: the banner's label has the limit. */
export function SpeedLimitSign({ limitKmh, size }: SpeedLimitSignProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.plate,
        { minWidth: size, height: size, borderRadius: size / 5, backgroundColor: colors.surface },
      ]}
    >
      <View
        style={[
          styles.frame,
          { borderWidth: size / 12, borderRadius: size / 7, borderColor: colors.danger },
        ]}
      >
        <AppText
          variant="title"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {limitKmh}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: 2 },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
