import { loadContacts } from '../contacts/loadContacts';
import { loadPorts } from './loadPorts';

const ports = loadPorts();

function getPort(portId: string) {
  return ports.find((port) => port.id === portId);
}

it('keeps an empty count unknown instead of 0', () => {
  expect(getPort('richterswil')).toMatchObject({ moorings: null, guestBerths: null });
});

it('keeps a position that is accurate to 150 m exact', () => {
  expect(getPort('weesen')?.isApproximate).toBe(false);
});

it('marks a position that is accurate to 200 m approximate', () => {
  expect(getPort('zuerich-horn')?.isApproximate).toBe(true);
});

it('gives every port a contact with a phone number or a web page', () => {
  const reachableIds = loadContacts()
    .filter((contact) => contact.phone !== null || contact.url !== null)
    .map((contact) => contact.id);

  const portsWithoutContact = ports.filter(
    (port) => !port.contactIds.some((contactId) => reachableIds.includes(contactId)),
  );

  expect(portsWithoutContact).toEqual([]);
});

it('has every port text in both languages', () => {
  const untranslatedPorts = ports.filter(
    (port) => !port.guestRules !== !port.guestRulesEn || !port.notes !== !port.notesEn,
  );

  expect(untranslatedPorts).toEqual([]);
});
