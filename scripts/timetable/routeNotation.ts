import { minutesInHour } from 'date-fns/constants';

const CALL_PATTERN =
  /^(?<stationName>.+?)(?: (?<arrival>\d+)(?:-(?<departure>\d+))?)?(?<noBoarding> no-boarding)?(?<noAlighting> no-alighting)?$/;
const START_PATTERN = /^(?<first>\d\d:[0-5]\d)(?:-(?<last>\d\d:[0-5]\d)\/(?<interval>[1-9]\d*))?$/;

/** Offsets are minutes after the start of the trip. */
export interface Call {
  stationName: string;
  arrivalOffsetMin: number;
  departureOffsetMin: number;
  canBoard: boolean;
  canAlight: boolean;
}

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

/** Parses "Thalwil, Horgen 18, Meilen 30-35 no-boarding"; "30-35" is arrival and departure. */
export function parseCalls(text: string): Call[] {
  const calls: Call[] = [];
  for (const item of splitList(text)) {
    const groups = CALL_PATTERN.exec(item)?.groups ?? {};
    const { stationName, arrival = '0', departure = arrival } = groups;
    if (stationName === undefined) throw new Error(`calls "${text}" has an empty item`);
    const call = {
      stationName,
      arrivalOffsetMin: Number(arrival),
      departureOffsetMin: Number(departure),
      canBoard: groups.noBoarding === undefined,
      canAlight: groups.noAlighting === undefined,
    };
    const previousOffsetMin = calls.at(-1)?.departureOffsetMin;
    if (previousOffsetMin !== undefined && groups.arrival === undefined) {
      throw new Error(`calls "${text}": "${item}" needs its minutes after the start`);
    }
    if (
      call.arrivalOffsetMin < (previousOffsetMin ?? 0) ||
      call.departureOffsetMin < call.arrivalOffsetMin
    ) {
      throw new Error(`calls "${text}": the time runs backwards at "${item}"`);
    }
    calls.push(call);
  }
  if (calls.length < 2) throw new Error(`calls "${text}" needs at least 2 stations`);
  return calls;
}

export function formatCalls(calls: readonly Call[]): string {
  const items = calls.map((call, callIndex) => {
    const { stationName, arrivalOffsetMin, departureOffsetMin } = call;
    const words = [stationName];
    if (arrivalOffsetMin !== departureOffsetMin) {
      words.push(`${arrivalOffsetMin}-${departureOffsetMin}`);
    } else if (callIndex > 0) {
      words.push(String(arrivalOffsetMin));
    }
    if (!call.canBoard) words.push('no-boarding');
    if (!call.canAlight) words.push('no-alighting');
    return words.join(' ');
  });
  return items.join(', ');
}

function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Formats minutes after midnight as "HH:mm". The hours do not wrap at 24. */
export function formatTime(timeMin: number): string {
  return [Math.floor(timeMin / minutesInHour), timeMin % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** Parses "06:15, 07:00-08:00/30" to minutes after midnight. A series includes its last time. */
export function parseStarts(text: string): number[] {
  return splitList(text).flatMap((item) => {
    const { first, last = first, interval = '1' } = START_PATTERN.exec(item)?.groups ?? {};
    if (first === undefined || last === undefined) {
      throw new Error(`start "${item}" is neither "HH:mm" nor "HH:mm-HH:mm/minutes"`);
    }
    const intervalCount = (parseTime(last) - parseTime(first)) / Number(interval);
    if (!Number.isInteger(intervalCount) || intervalCount < 0) {
      throw new Error(`start "${item}": steps of ${interval} minutes do not reach ${last}`);
    }
    return Array.from(
      { length: intervalCount + 1 },
      (_value, index) => parseTime(first) + index * Number(interval),
    );
  });
}

export function formatStarts(startsMin: Iterable<number>): string {
  return [...startsMin]
    .sort((first, second) => first - second)
    .map(formatTime)
    .join(', ');
}
