import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { createStyleHook } from '../../../shared/design/theme';
import { radii } from '../../../shared/design/tokens';
import type { PackProgress } from '../services/packInstaller';

interface PackProgressBarProps {
  progress: PackProgress;
}

export function PackProgressBar({ progress }: PackProgressBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <ProgressBar
        aria-label={t('offline.pack.title')}
        progress={progress.percent / 100}
        style={styles.track}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
}));
