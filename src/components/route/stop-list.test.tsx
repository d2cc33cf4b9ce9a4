import { CITIES } from '@darbak/core/cities';
import { createPinnedPlace } from '@darbak/core/places';
import { act, screen } from 'expo-router/testing-library';
import { createStop } from '@/lib/route/planned-stop';
import { createRound } from '@/lib/route/waypoints';
import { useNavigation } from '@/store/navigation/use-navigation';
import { createDeliveries, toMessage } from '@test/support/deliveries';
import {
  advanceTime,
  getSourceProps,
  installAsGuest,
  pressControl,
  relaunchApp,
  renderApp,
  setSwitch,
  typeText,
} from '@test/support/render-app';
import { getLastTripRequest, listLabels, renderDetails, renderPreview } from '@test/support/route-preview';
import { SEARCH_FIELD, setOnline, typeQuery } from '@test/support/search-screen';
import type { TestServices } from '@test/support/test-services';

const JEDDAH_STOP = createStop(createPinnedPlace(CITIES.jeddah.centre), { note: 'فرع جدة' });

let services: TestServices;
beforeEach(() => void (services = installAsGuest()));

function listNotes() {
  return listLabels(/^المحطة \d/).map((label) => label.match(/طلب \d+/)?.[0]);
}

describe('a trip with two stops', () => {
  beforeEach(() => renderDetails(services, { stops: createDeliveries(2) }));

  function getArrivalMinute() {
    const [, hour, minute] = listLabels(/^الوجهة · /)[0].match(/الوصول (\d+):(\d+)/)!;
    return Number(hour) * 60 + Number(minute);
  }

  it('numbers their pins', () => {
    expect(getSourceProps('stops').shape.features).toMatchObject([
      { properties: { text: '1' } },
      { properties: { text: '2' } },
    ]);
  });

  it('takes a third from Search', async () => {
    await pressControl('إضافة محطة');
    await typeQuery('جامعة الملك سعود');
    await pressControl(/^جامعة الملك سعود/);
    expect(listLabels(/^المحطة 3 · جامعة الملك سعود/)).toHaveLength(1);
  });

  it('takes further stops from a pasted message', async () => {
    await pressControl('إضافة محطة');
    await typeQuery(toMessage(createDeliveries(5).slice(2, 4)));
    await pressControl('أضفها إلى محطاتك');
    expect(listNotes()).toEqual(['طلب 1', 'طلب 2', 'طلب 3', 'طلب 4']);
  });

  it('is reordered without dragging', async () => {
    await pressControl(/^المحطة 2/);
    await pressControl('نقل إلى الأعلى');
    expect(getLastTripRequest(services).stops[0].lat).toBe(createDeliveries(2)[1].place.lat);
  });

  it('arrives later by a stay typed in Arabic digits', async () => {
    const arrivalMinute = getArrivalMinute();
    await pressControl(/^المحطة 1/);
    await pressControl(/^ملاحظة ومدة التوقف/);
    await typeText('مدة التوقف بالدقائق', '١٢');
    await pressControl('حفظ');
    expect(getArrivalMinute()).toBe(arrivalMinute + 12);
  });

  it('gives every stop the stay of one', async () => {
    await pressControl(/^المحطة 1/);
    await pressControl(/^ملاحظة ومدة التوقف/);
    await pressControl('10 دقائق');
    await setSwitch('المدة نفسها لكل المحطات', true);
    await pressControl('حفظ');
    expect(getLastTripRequest(services).stops).toMatchObject([{ stayS: 600 }, { stayS: 600 }]);
  });

  it("shares a stop's own arrival time", async () => {
    const shareText = jest.spyOn(services.device, 'shareText');
    const [, time] = listLabels(/^المحطة 1/)[0].match(/الوصول (\d+:\d+)/)!;
    await pressControl(/^المحطة 1/);
    await pressControl('مشاركة وقت الوصول');
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining(time));
  });

  it('stays editable offline', async () => {
    await setOnline(services, false);
    await pressControl(/^المحطة 1/);
    await pressControl('حذف');
    expect(listNotes()).toEqual(['طلب 2']);
  });
});

describe.each([0, 2])('a round with an unreachable stop at index %d', (index) => {
  beforeEach(() => renderPreview(services, createRound(createDeliveries(2).toSpliced(index, 0, JEDDAH_STOP))));

  it('says that a location is missing', () => {
    expect(screen.getByText('موقع واحد لم يدخل في المسار')).toBeOnTheScreen();
  });

  it('counts only the other stops', () => {
    expect(screen.getByText('محطتان')).toBeOnTheScreen();
  });

  it('names that stop and the reason among the details', async () => {
    await pressControl('عرض التفاصيل');
    expect(listLabels(/^في مدينة أخرى · فرع جدة/)).toHaveLength(1);
  });

  it('starts with the other stops', async () => {
    await pressControl('ابدأ');
    expect(useNavigation.getState().trip).toMatchObject({
      state: { stops: [{ note: 'طلب 1' }, { note: 'طلب 2' }] },
      isRound: true,
    });
  });
});

describe('a shared message', () => {
  async function acceptMessage(message: string) {
    await renderApp(services);
    act(() => services.sharing.receiveText(message));
    await advanceTime();
    await advanceTime(250);
    await pressControl('اجعلها محطات في جولة');
    await pressControl('عرض التفاصيل');
  }

  it("becomes a round with each line's text as a note", async () => {
    await acceptMessage(toMessage(createDeliveries(3)));
    expect(listNotes()).toEqual(['طلب 1', 'طلب 2', 'طلب 3']);
  });

  it('keeps its 21st location for the next round', async () => {
    await acceptMessage(toMessage(createDeliveries(21)));
    await pressControl('الجولة التالية');
    expect(listNotes()).toEqual(['طلب 21']);
  });

  it('still lists an unread line with its reason after a restart', async () => {
    await acceptMessage(`${toMessage(createDeliveries(2))}\nأم سعد https://maps.app.goo.gl/x7Kq`);
    await relaunchApp(services);
    await pressControl(SEARCH_FIELD);
    await pressControl(/^فتح جولة: محطتان · اليوم/);
    await pressControl('عرض التفاصيل');
    expect(screen.getByText('الرابط المختصر لا يحمل الموقع')).toBeOnTheScreen();
  });

  it('makes an unread line a stop at a place from Search', async () => {
    await acceptMessage(`${toMessage(createDeliveries(2))}\nطلب 3 https://maps.app.goo.gl/x7Kq`);
    await pressControl(/^تحديد موقع/);
    await typeQuery('جامعة الملك سعود');
    await pressControl(/^جامعة الملك سعود/);
    expect(listNotes()).toEqual(['طلب 1', 'طلب 2', 'طلب 3']);
  });
});

describe('the best order', () => {
  beforeEach(async () => {
    await renderPreview(services, createRound(createDeliveries(3).reverse()));
    await pressControl('أفضل ترتيب');
  });

  it('states the minutes that it saves', async () => {
    await pressControl(/^عند أي محطة/);
    await advanceTime();
    expect(screen.getByText(/^الترتيب الجديد يوفّر \d+/)).toBeOnTheScreen();
  });

  it('says that the saving counts a return that it added', async () => {
    const { getStopOrder } = services.api.handlers;
    services.api.handlers.getStopOrder = (request) => ({ ...getStopOrder(request)!, durationS: 0 });
    await pressControl(/^بالعودة إلى البداية/);
    await advanceTime();
    expect(screen.getByText(/يوفّر .* مع احتساب العودة/)).toBeOnTheScreen();
  });

  it('reports a lost reply', async () => {
    services.api.isServerUp = false;
    await pressControl(/^عند أي محطة/);
    expect(screen.getByText(/^تعذّر الترتيب/)).toBeOnTheScreen();
  });
});
