import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';

// Jest cannot change the time zone of its own process, so the app's modules run in a child.
const PROBE_SOURCE = `
  import { createSwissNow } from './src/features/ships/services/stationSchedule';
  import { toCalendarDate, toPickerDate } from './src/native/guide/pickerDate';
  import { formatDate } from './src/shared/time/formatDate';

  const timeMs = Date.parse('2027-01-11T00:30:00+01:00');
  const { today, time } = createSwissNow(timeMs);
  console.log(JSON.stringify({
    deviceHour: new Date(timeMs).getHours(),
    ...today,
    time,
    label: formatDate(today.date, 'short', 'en'),
    pickedDate: toCalendarDate(toPickerDate(today.date)),
  }));
`;

const [probe] = buildSync({
  stdin: { contents: PROBE_SOURCE, resolveDir: process.cwd() },
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles;

it.each([
  ['America/New_York', 18],
  ['Pacific/Auckland', 12],
])('uses the Swiss day and time on a device set to %s', (timeZone, deviceHour) => {
  const output = execFileSync(process.execPath, {
    input: probe.text,
    env: { TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({
    deviceHour,
    date: '2027-01-11',
    weekday: 'mon',
    time: '00:30',
    label: 'Mon 11 Jan',
    pickedDate: '2027-01-11',
  });
});
