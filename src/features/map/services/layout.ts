import { sizes, spacing } from '../../../shared/design/tokens';

/** From the safe area's top edge to below the speed bar. No sheet covers this strip. */
export const SPEED_BAR_CLEARANCE = 80;

/** The row of actions at the bottom, or the control column at the right, with its margin. */
export const CONTROL_CLEARANCE = sizes.touchTarget + spacing.md;

/** The bottom sheet opens to at most this fraction of the map's height. */
export const SHEET_HEIGHT_FRACTION = 0.52;
