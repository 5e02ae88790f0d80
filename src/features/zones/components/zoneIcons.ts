import type { IconName } from '../../../shared/components/Icon';
import type { Sport } from '../../content/core';

export const EXCLUSION_ICON: IconName = 'cancel';

export const SPORT_ICONS: Record<Sport, IconName> = {
  windsurf: 'surfing',
  kite: 'kitesurfing',
  wakeboard: 'ski-water',
};
