import { sharingService } from './sharing';

const mockNative = { url: null as string | null, payloads: [] as object[], listeners: new Set<Function>() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.url,
  clearInitialURL: () => (mockNative.url = null),
  addEventListener(_: string, listener: Function) {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNative.payloads,
  clearSharedPayloads: () => (mockNative.payloads = []),
}));

const GEO_URL = 'geo:24.7,46.6';
const LINK = { shareType: 'url', value: 'https://maps.apple.com/?ll=24.7,46.6' };

function openUrl(url: string) {
  mockNative.url = url;
  for (const listener of mockNative.listeners) listener({ url });
}

function sharePayloads(...payloads: object[]) {
  mockNative.payloads = payloads;
  openUrl('darbak://expo-sharing');
}

function collectTexts() {
  const texts: string[] = [];
  sharingService.watchSharedText((text) => texts.push(text));
  return texts;
}

beforeEach(() => void Object.assign(mockNative, { url: null, payloads: [], listeners: new Set() }));

describe.each([
  ['a shared link', () => sharePayloads(LINK), LINK.value],
  ['a geo URL', () => openUrl(GEO_URL), GEO_URL],
])('%s', (_, sendText, expectedText) => {
  it('is delivered to a later subscriber', () => {
    sendText();
    expect(collectTexts()).toEqual([expectedText]);
  });

  it('is delivered each time that it is sent', () => {
    const texts = collectTexts();
    sendText();
    sendText();
    expect(texts).toEqual([expectedText, expectedText]);
  });

  it('is not delivered again on resubscription', () => {
    collectTexts();
    sendText();
    expect(collectTexts()).toEqual([]);
  });
});

it('joins the payloads of one share into lines', () => {
  sharePayloads({ shareType: 'text', value: 'المقهى' }, LINK);
  expect(collectTexts()).toEqual([`المقهى\n${LINK.value}`]);
});

it('omits a file payload', () => {
  sharePayloads({ shareType: 'file', value: 'file:///pin.loc.vcf' }, LINK);
  expect(collectTexts()).toEqual([LINK.value]);
});

it("ignores the app's own deep links", () => {
  const texts = collectTexts();
  openUrl('darbak://favourites');
  expect(texts).toEqual([]);
});
