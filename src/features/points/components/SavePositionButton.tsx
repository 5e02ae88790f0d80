import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentFix } from '../hooks/useCurrentFix';
import { FixProblemDialog } from './FixProblemDialog';

/** Opens the editor at the position of the moment of the tap, without a long-press. */
export function SavePositionButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { readPosition, problem, dismissProblem } = useCurrentFix();

  function openEditor() {
    const position = readPosition();
    if (position) navigation.navigate('PointEditor', { position });
  }

  return (
    <>
      <Button icon="map-marker-plus" label={t('points.list.savePosition')} onPress={openEditor} />
      {problem && <FixProblemDialog problem={problem} onClose={dismissProblem} />}
    </>
  );
}
