import { Platform } from 'react-native';
import type { GuideServices } from '../../shared/services/guideServices';
import { systemClock } from '../../shared/services/systemClock';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createBafuGaugeSource } from './createBafuGaugeSource';
import { IosDatePicker } from './IosDatePicker';

export function createNativeGuideServices(): GuideServices {
  return {
    gaugeSource: createBafuGaugeSource({
      currentValuesUrl: 'https://lindas.admin.ch/query',
      historyUrl: 'https://data.bafu.admin.ch/api',
      clock: systemClock,
    }),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
