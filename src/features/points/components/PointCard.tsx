import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { ListCard } from '../../../shared/components/ListCard';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { MARKER_STYLES } from '../../../shared/map/markerStyles';
import { formatCreationDate } from '../services/formatCreationDate';
import type { UserPoint } from '../services/pointSchema';

interface PointCardProps {
  point: UserPoint;
  distanceM: number | null;
  isSelected: boolean;
  onPress: (pointId: string) => void;
}

export const PointCard = memo(function PointCard({
  point,
  distanceM,
  isSelected,
  onPress,
}: PointCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = useMemo(() => formatCreationDate(point, language), [language, point]);
  const [firstNoteLine] = point.note.trim().split('\n', 1);
  return (
    <ListCard
      {...MARKER_STYLES[point.category]}
      title={point.name}
      subtitle={`${t(`points.categories.${point.category}`)} · ${date}`}
      distanceM={distanceM}
      isSelected={isSelected}
      onPress={() => onPress(point.id)}
    >
      {firstNoteLine ? (
        <AppText variant="detail" numberOfLines={1}>
          {firstNoteLine}
        </AppText>
      ) : null}
    </ListCard>
  );
});
