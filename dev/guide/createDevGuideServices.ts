import type { GuideServices } from '../../src/shared/services/guideServices';
import type { Simulator } from '../simulator/createSimulator';
import { createSimulatedGaugeSource } from './createSimulatedGaugeSource';
import { MonthGridDatePicker } from './MonthGridDatePicker';

export function createDevGuideServices(simulator: Simulator): GuideServices {
  return { gaugeSource: createSimulatedGaugeSource(simulator), DatePicker: MonthGridDatePicker };
}
