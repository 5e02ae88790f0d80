import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useWatchProblems } from '../hooks/useWatchStatus';

export function AlertProblems() {
  const { t } = useTranslation();
  return useWatchProblems().map((problem) => (
    <Notice
      key={problem}
      tone="danger"
      icon="shield-alert"
      title={t(`anchor.problems.${problem}.title`)}
      message={t(`anchor.problems.${problem}.message`)}
    />
  ));
}
