import { GAUGE_STATIONS, TEMPERATURE_GAUGE_ID } from '../../src/shared/services/gaugeStations';
import type { DatePickerProps, Gauge, GaugeHistory } from '../../src/shared/services/guideServices';
import type { FakeClock } from './fakeClock';

const LEVELS_M = { 2209: 405.82, 2014: 405.79, 2104: 418.51, 2118: 418.56 };

function createFakeGaugeSource(clock: FakeClock) {
  const gaugeSource = {
    /** The served readings. Without a `measuredAt`, one is measured at the time of the request. */
    gauges: GAUGE_STATIONS.map(
      (station): Omit<Gauge, 'measuredAt' | 'fetchedAt'> & { measuredAt?: string } => ({
        ...station,
        levelM: LEVELS_M[station.id],
        tempC: station.id === TEMPERATURE_GAUGE_ID ? 5.8 : null,
        dangerLevel: 1,
      }),
    ),
    histories: [] as GaugeHistory[],
    isFailing: false,
    isHistoryFailing: false,
    requestCount: 0,

    async fetch(): Promise<Gauge[]> {
      gaugeSource.requestCount++;
      if (gaugeSource.isFailing) throw new Error('Network request failed');
      const fetchedAt = new Date(clock.getTimeMs()).toISOString();
      return gaugeSource.gauges.map((gauge) => ({ measuredAt: fetchedAt, ...gauge, fetchedAt }));
    },

    async fetchHistory(): Promise<GaugeHistory[]> {
      if (gaugeSource.isHistoryFailing) throw new Error('Network request failed');
      return gaugeSource.histories;
    },
  };
  return gaugeSource;
}

export function createFakeGuideServices(clock: FakeClock) {
  /** `props` are those of the picker that was opened last. */
  const datePicker = { props: null as DatePickerProps | null };

  function recordProps(props: DatePickerProps) {
    datePicker.props = props;
    return null;
  }

  return { gaugeSource: createFakeGaugeSource(clock), datePicker, DatePicker: recordProps };
}
