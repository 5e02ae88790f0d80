import type { ComponentType } from 'react';
import type { Lake } from '../map/shorelineSchema';

/** The latest measurement of one gauge. A value that the gauge did not report is null. */
export interface Gauge {
  id: string;
  name: string;
  lake: Lake;
  /** Metres above sea level. */
  levelM: number | null;
  tempC: number | null;
  /** BAFU's flood danger level, 1 to 5. */
  dangerLevel: number | null;
  measuredAt: string;
  fetchedAt: string;
}

export interface Sample {
  timeMs: number;
  value: number;
}

/** The hourly means of one gauge, oldest first. */
export interface GaugeHistory {
  id: string;
  levels: Sample[];
  temperatures: Sample[];
}

/** Both methods may leave out gauges, and reject after 10 s at the latest. */
export interface GaugeSource {
  fetch: () => Promise<Gauge[]>;
  fetchHistory: (fromMs: number) => Promise<GaugeHistory[]>;
}

/** Dates are calendar dates, "yyyy-MM-dd". */
export interface DatePickerProps {
  initialDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface GuideServices {
  gaugeSource: GaugeSource;
  /** A dialog that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
