import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createStyleHook } from '../../design/theme';
import { radii, shadows } from '../../design/tokens';
import { projectPosition } from '../camera/mercator';
import type { MapCircle } from '../mapTypes';
import { MARKER_ICON_RATIO, MARKER_SIZES } from '../markers/markerSizes';
import { GroundCircle } from './GroundCircle';
import { ProjectedView } from './ProjectedView';
import type { AnimatedCamera } from './useAnimatedCamera';

interface OutlineAnchorProps {
  camera: AnimatedCamera;
  circle: MapCircle;
}

export function OutlineAnchor({ camera, circle }: OutlineAnchorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = projectPosition(circle.center);
  const point = useDerivedValue(() => ({ x, y }));
  return (
    <ProjectedView camera={camera} point={point} size={MARKER_SIZES.anchor}>
      <GroundCircle {...circle} camera={camera} variant="anchor" />
      <View accessible role="img" aria-label={t('chart.anchor')} style={styles.disc}>
        <Icon name="anchor" size={Math.round(MARKER_SIZES.anchor * MARKER_ICON_RATIO)} />
      </View>
    </ProjectedView>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: MARKER_SIZES.anchor,
    height: MARKER_SIZES.anchor,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
