import { useTranslation } from 'react-i18next';
import type { Action } from '../../../shared/components/Notice';
import { useServices } from '../../../shared/services/ServicesContext';
import type { ShipOperator } from '../../content/core';

/** Returns the action that opens the website of `operator`. */
export function useOperatorAction(operator: ShipOperator | undefined): Action | undefined {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!operator) return undefined;
  return {
    label: t('ships.openOperator', { operator: operator.name }),
    onPress: () => void links.openWebPage(operator.url),
  };
}
