import type { i18n } from 'i18next';
import type { AnchorServices } from '../../../../shared/services/anchorServices';
import type { Services } from '../../../../shared/services/services';
import type { AnchorWatch } from '../../services/anchorWatch';

export interface EffectDependencies {
  services: AnchorServices & Pick<Services, 'appState' | 'clock' | 'keepAwake'>;
  i18n: i18n;
}

export interface EffectInput {
  watch: AnchorWatch;
  isTestingAlarm: boolean;
  /** Grows whenever the user may have changed a system setting, such as on return to the app. */
  refreshCount: number;
  nowMs: number;
}

/**
 * Brings one part of the device in line with the input. It runs after every event, and records
 * what it has done only once that succeeded, so the next run repeats a step that failed.
 */
export type Effect = (input: EffectInput) => Promise<void>;
