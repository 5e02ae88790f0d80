import { de } from './de';
import { en } from './en';

function listMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages: object) {
  return Object.fromEntries(
    listMessages(messages).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

it('spells German the Swiss way, without "ß"', () => {
  expect(listMessages(de).filter(([, text]) => text.includes('ß'))).toEqual([]);
});
