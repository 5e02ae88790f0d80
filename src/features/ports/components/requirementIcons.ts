import type { IconName } from '../../../shared/components/Icon';
import type { Requirement } from '../services/portFilter';

export const REQUIREMENT_ICONS: Record<Requirement, IconName> = {
  guestBerths: 'pier',
  fuel: 'gas-station',
  slipRamp: 'slope-downhill',
  crane: 'crane',
  toilets: 'human-male-female',
  shower: 'shower-head',
  electricity: 'power-plug',
  water: 'water-pump',
  pumpOut: 'pump',
  restaurant: 'silverware-fork-knife',
};
