import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../shared/components/IconButton';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, shadows, sizes, spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import { useBackHandler } from '../../../shared/navigation/useBackHandler';
import { CONTROL_CLEARANCE, SPEED_BAR_CLEARANCE } from '../services/layout';

interface MapSheetProps {
  /** The bottom sheet opens to this height, or to that of shorter content. */
  openHeight: number;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on phones and a side panel in the wide layout. The map stays usable. */
export function MapSheet({ openHeight, onClose, children }: MapSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  useBackHandler(useIsFocused(), onClose);

  const snapPoints = useMemo(() => [openHeight], [openHeight]);
  const renderHandle = useCallback(() => <SheetHeader hasGrip onClose={onClose} />, [onClose]);

  if (isWideLayout) {
    return (
      <View
        style={[styles.panelArea, { top: insets.top, right: insets.right + CONTROL_CLEARANCE }]}
      >
        <View style={[styles.surface, styles.panel]}>
          <SheetHeader hasGrip={false} onClose={onClose} />
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
    );
  }

  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its content from screen readers.
      accessible={false}
      snapPoints={snapPoints}
      topInset={insets.top + SPEED_BAR_CLEARANCE}
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

interface SheetHeaderProps {
  hasGrip: boolean;
  onClose: () => void;
}

function SheetHeader({ hasGrip, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {hasGrip && <View style={styles.grip} />}
      <View style={styles.closeButton}>
        <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

/** The library's own background carries an untranslated label for screen readers. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.surface, styles.sheet]} />;
}

const useStyles = createStyleHook((colors) => ({
  surface: { backgroundColor: colors.background, boxShadow: shadows.floating },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  panelArea: { position: 'absolute', bottom: 0, padding: spacing.md, pointerEvents: 'box-none' },
  panel: { width: sizes.sidePanelWidth, flexShrink: 1, borderRadius: radii.sheet },
  header: { height: 40, alignItems: 'center', paddingTop: spacing.sm, zIndex: 1 },
  grip: { width: 36, height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  closeButton: { position: 'absolute', top: 0, right: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
