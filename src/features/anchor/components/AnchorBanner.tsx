import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Touchable } from '../../../shared/components/Touchable';
import { useTheme } from '../../../shared/design/theme';
import { radii, shadows, spacing } from '../../../shared/design/tokens';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { useWatchNotices } from '../hooks/useWatchNotices';
import { getWatchProblems } from '../services/watchStatus';

/** The banner must leave room for the map, also at 200 % font scale. */
const MAX_FONT_SCALE = 1.4;

/** The map's banner with the most urgent notice about the watch. It opens the screen. */
export function AnchorBanner() {
  const isRelevant = useAnchorStore(
    (state) => state.isWatching || getWatchProblems(state).length > 0,
  );
  return isRelevant ? <NoticeBanner /> : null;
}

function NoticeBanner() {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const [notice] = useWatchNotices();
  if (!notice) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('AnchorGuard')}
      style={[styles.banner, { backgroundColor: colors[notice.tone] }]}
    >
      <IconTile icon={notice.icon} tone={notice.tone} />
      <View style={styles.texts}>
        <AppText
          variant="heading"
          color="onAccent"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {notice.title}
        </AppText>
        <AppText variant="detail" color="onAccent" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {notice.message}
        </AppText>
      </View>
      <Icon name="chevron-right" color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
});
