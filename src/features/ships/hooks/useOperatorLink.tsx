import { useTranslation } from 'react-i18next';
import type { Action } from '../../../shared/components/Notice';
import { LinkFailureDialog, useLinkOpener } from '../../contacts';
import type { ShipOperator } from '../../content/core';

/** Returns the action that opens the website of `operator`. The caller renders `failureDialog`. */
export function useOperatorLink(operator: ShipOperator | undefined) {
  const { t } = useTranslation();
  const { openWebPage, failure, clearFailure } = useLinkOpener();
  const action: Action | undefined = operator && {
    label: t('ships.openOperator', { operator: operator.name }),
    onPress: () => void openWebPage(operator.url),
  };
  return {
    action,
    failureDialog: <LinkFailureDialog failure={failure} onDismiss={clearFailure} />,
  };
}
