import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { DRAWINGS } from '../../src/features/articles/drawings/drawings';
import type { InfoArticle } from '../../src/features/content/core';
import { shippedContent } from '../../src/shippedContent';
import { createFakeServices } from '../fakes/fakeServices';
import { flushEffects, pressButton, pressTab, renderApp } from './renderApp';

type RenderOptions = Parameters<typeof renderApp>[0];

const { bundle } = shippedContent;

async function openMenuEntry(description: RegExp, options?: RenderOptions) {
  const app = await renderApp(options);
  await pressTab('More');
  await pressButton(description);
  return app;
}

async function openArticle(overrides: Partial<InfoArticle>) {
  const article: InfoArticle = {
    id: 'minimal',
    section: 'signals',
    title: 'Minimal article',
    bodyMarkdown: '',
    imageKeys: [],
    ...overrides,
  };
  const app = await openMenuEntry(/Rules, signals/, { bundle: { infoArticles: [article] } });
  await pressButton(/Minimal article/);
  return app;
}

const openEmergency = (options?: RenderOptions) => openMenuEntry(/position to read out/, options);
const openContacts = () => openMenuEntry(/Police, rescue/);

describe('Emergency', () => {
  it('dials each number with one tap, even when the bundle has no contacts', async () => {
    const phoneNumbers = ['118', '117', '144', '1414', '112', '145'];
    const { services } = await openEmergency({ bundle: { contacts: [] } });

    for (const phoneNumber of phoneNumbers)
      await pressButton(new RegExp(`Call .* ${phoneNumber}$`));

    expect(services.links.dialledNumbers).toEqual(phoneNumbers);
  });

  it('shows the number when the device cannot dial', async () => {
    const { services } = await openEmergency();
    services.links.canDial = false;

    await pressButton('Call Police 117');

    expect(screen.getByTestId('dialog')).toHaveTextContent(/cannot make calls.*117/);
  });

  it('shows the position in words, in WGS84 and in LV95', async () => {
    const { sendFixes } = await openEmergency();

    await sendFixes(1, { lat: 47.2635, lon: 8.635 });

    expect(screen.getByText(/^\d+ m south-west of Meilen/)).toBeOnTheScreen();
    expect(screen.getByText('47.26350° N, 8.63500° E')).toBeOnTheScreen();
    expect(screen.getByText(/^2 690 5\d\d \/ 1 235 4\d\d$/)).toBeOnTheScreen();
  });

  it('says how old the position is after the GPS signal is lost', async () => {
    const { sendFixes, services } = await openEmergency();
    await sendFixes(1);

    await act(async () => services.clock.advance(150_000));

    expect(screen.getByText(/up to 3 min old/)).toBeOnTheScreen();
  });

  it('shows only WGS84 far from Switzerland', async () => {
    const { sendFixes } = await openEmergency();

    await sendFixes(1, { lat: 43.5, lon: 16.4 });

    expect(screen.getByText('43.50000° N, 16.40000° E')).toBeOnTheScreen();
    expect(screen.queryByText(/LV95/)).toBeNull();
  });

  it('offers to turn on location without access', async () => {
    const services = createFakeServices();
    services.location.access = 'blocked';
    await openEmergency({ services });

    await pressButton('Turn on location');

    expect(services.links.openedSettingsCount).toBe(1);
  });
});

describe('Contacts', () => {
  it('opens the web page of a contact', async () => {
    const { services } = await openContacts();
    await pressButton(/Zurich city water police/);

    await pressButton('Open website');

    expect(services.links.openedUrls).toEqual(['https://www.wasserschutzpolizei.ch']);
  });

  it('shows the address of a web page that fails to open', async () => {
    const { services } = await openContacts();
    services.links.openWebPage = () => Promise.reject(new Error('No browser'));
    await pressButton(/Zurich city water police/);

    await pressButton('Open website');

    expect(screen.getByTestId('dialog')).toHaveTextContent(/did not open.*wasserschutzpolizei/);
  });
});

describe('Info', () => {
  it('has exactly the drawings that the articles use', () => {
    const usedKeys = bundle.infoArticles.flatMap(({ imageKeys }) => imageKeys);

    expect(new Set(DRAWINGS.keys())).toEqual(new Set(usedKeys));
  });

  it('renders every drawing of imageKeys that the body does not place', async () => {
    await openArticle({ imageKeys: [...DRAWINGS.keys(), 'unknown-key'] });

    expect(screen.getAllByRole('img', { name: 'Minimal article' })).toHaveLength(DRAWINGS.size);
  });

  it('labels a drawing with its caption and detail', async () => {
    await openArticle({ bodyMarkdown: '![No entry](sign-no-entry "Red, white, red")' });

    expect(screen.getByRole('img', { name: 'No entry. Red, white, red' })).toBeOnTheScreen();
  });

  it('loads no remote image', async () => {
    await openArticle({ bodyMarkdown: 'Text ![Remote](http://127.0.0.1/a.png)' });

    expect(screen.getByText('Text')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source)).not.toContainEqual(
      {
        uri: 'http://127.0.0.1/a.png',
      },
    );
  });

  it('opens only http and https links', async () => {
    const { services } = await openArticle({
      bodyMarkdown: '[Message](sms:117) and [Page](https://localhost/page)',
    });

    fireEvent.press(screen.getByText('Message'));
    fireEvent.press(screen.getByText('Page'));
    await flushEffects();

    expect(services.links.openedUrls).toEqual(['https://localhost/page']);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('finds an article by a word of its body', async () => {
    await openMenuEntry(/Rules, signals/);

    fireEvent.changeText(screen.getByLabelText('Search rules and signals'), 'bilge');
    await flushEffects();

    expect(screen.getByRole('button', { name: /Life jackets and equipment/ })).toBeOnTheScreen();
  });

  it('dials with one tap from its Emergency section', async () => {
    const { services } = await openMenuEntry(/Rules, signals/, { bundle: { infoArticles: [] } });

    await pressButton('Call Lake rescue and fire 118');

    expect(services.links.dialledNumbers).toEqual(['118']);
  });
});
