import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, sizes, spacing } from '../../../shared/design/tokens';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { POINT_CATEGORIES, type PointCategory } from '../services/pointSchema';

interface CategoryPickerProps {
  value: PointCategory;
  onChange: (category: PointCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t('points.editor.category')}
      </AppText>
      <View role="radiogroup" aria-label={t('points.editor.category')} style={styles.options}>
        {POINT_CATEGORIES.map((category) => {
          const isSelected = category === value;
          const label = t(`points.categories.${category}`);
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                name={MARKER_STYLES[category].icon}
                size={20}
                color={isSelected ? 'onAccent' : 'point'}
              />
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.point, backgroundColor: colors.point },
}));
