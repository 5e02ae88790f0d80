import { strToU8, zipSync } from 'fflate';

/** Rows by file name. The first row of a file is its header. */
export type FeedTables = Record<string, string[]>;

/** A small feed: one ZSG trip on weekdays of January 2027, and one train. */
export const FEED_TABLES: FeedTables = {
  'routes.txt': [
    'route_id,agency_id,route_short_name,route_type',
    'ship,194,3730,1000',
    'train,11,S2,109',
  ],
  'trips.txt': ['route_id,service_id,trip_id', 'ship,weekdays,trip-1', 'train,weekdays,trip-10'],
  'calendar.txt': [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'weekdays,1,1,1,1,1,0,0,20270101,20270131',
  ],
  'calendar_dates.txt': ['service_id,date,exception_type'],
  'stop_times.txt': [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type',
    'trip-10,09:00:00,09:00:00,ch:1:sloid:3000,1,0',
    'trip-1,10:00:00,10:00:00,ch:1:sloid:3670:0:1,1,0',
    'trip-1,10:11:00,10:12:00,ch:1:sloid:3664,2,0',
    'trip-1,10:25:00,10:25:00,ch:1:sloid:3665,10,0',
  ],
  'stops.txt': [
    'stop_id,stop_name,didok',
    'Parentch:1:sloid:3670,Wädenswil (See),8503670',
    'ch:1:sloid:3670:0:1,Wädenswil (See),8503670',
    'ch:1:sloid:3664,Männedorf (See),8503664',
    'ch:1:sloid:3665,Stäfa (See),8503665',
    'ch:1:sloid:3000,Zürich HB,8503000',
  ],
};

function quoteRow(row: string): string {
  return `"${row.replaceAll(',', '","')}"`;
}

/** Formats as the Swiss feed does: a BOM, CRLF, an unquoted header and quoted values. */
export function formatSwissTable([header, ...rows]: string[]): string {
  return `\uFEFF${[header, ...rows.map(quoteRow)].join('\r\n')}\r\n`;
}

export function zipFeed(tables: FeedTables, formatTable = formatSwissTable, level: 0 | 1 = 1) {
  const files = Object.entries(tables).map(([name, rows]) => [name, strToU8(formatTable(rows))]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level }));
}
