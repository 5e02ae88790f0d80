import { z } from 'zod/v3';
import { parseRecord, serializeRecord } from './storedRecord';

const format = { version: 1, schema: z.object({ name: z.string() }) };

it('parses what it serialised', () => {
  const text = serializeRecord(format, { name: 'Ufenau' });

  expect(parseRecord(format, text)).toEqual({ status: 'found', data: { name: 'Ufenau' } });
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['a schema violation', '{"formatVersion":1,"data":{"name":3}}'],
  ['a later format version', '{"formatVersion":2,"data":{"name":"Ufenau"}}'],
])('reports %s as unreadable', (_cause, text) => {
  expect(parseRecord(format, text)).toEqual({ status: 'unreadable' });
});
