import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import type { StackParams } from '../../../shared/navigation/routes';
import { useServices } from '../../../shared/services/ServicesContext';
import { PointEditor, type PointEditorProps } from '../components/PointEditor';
import { usePoints } from '../hooks/usePointsStore';

export function PointEditorScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<StackParams, 'PointEditor'>) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const points = usePoints();

  // A new point gets its id when the editor opens, so that a double tap on Save makes one point.
  const [editorProps] = useState((): PointEditorProps | null => {
    if ('position' in params) {
      const { lat, lon } = params.position;
      const initialDraft = { name: '', note: '', category: 'other', lat, lon } as const;
      return { pointId: createUuid(), initialDraft, isNew: true };
    }
    const point = points.find(({ id }) => id === params.pointId);
    return point ? { pointId: point.id, initialDraft: point, isNew: false } : null;
  });

  if (editorProps) return <PointEditor {...editorProps} />;
  return (
    <Screen title={t('points.editor.editTitle')}>
      <EmptyState
        icon="map-marker-off-outline"
        tone="point"
        title={t('points.editor.missing')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
