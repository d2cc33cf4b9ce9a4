import type { LatLng } from '@darbak/core/geo';
import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '@dev/preview/preview-controls';

/** One simulated phone: the app in a browser page, and the controls of the device around it. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).last().click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async startAsGuest(position?: LatLng) {
    await this.page.goto('/');
    await this.tapButton('الدخول كضيف');
    if (position) await this.setPosition(position);
    await this.tapButton('السماح بالوصول إلى الموقع');
    await this.getText('آخر تحديث').waitFor();
  }

  async pickCity(name: string) {
    await this.tapButton(/^تغيير المدينة/);
    await this.page.getByRole('radio', { name }).click();
  }

  async searchFor(query: string) {
    await this.tapButton('البحث عن مكان');
    await this.fillField('البحث عن مكان', query);
  }

  async previewRouteTo(query: string, resultName = query) {
    await this.searchFor(query);
    await this.getButton(new RegExp(`^${resultName}`))
      .first()
      .click();
    await expect(this.getButton('ابدأ')).toBeVisible();
  }

  async saveRoute(name: string) {
    await this.tapButton('حفظ المسار');
    await this.fillField('الاسم', name);
    await this.tapButton('حفظ');
    await expect(this.getButton('محفوظ')).toBeVisible();
  }

  /** Answers the sheet that Android shows once, at the first alert or reminder. */
  async declineExactAlarmOffer() {
    const title = this.getText('ليصلك التنبيه في وقته');
    await expect(title).toBeVisible();
    await this.tapButton('ليس الآن');
    await expect(title).toBeHidden();
  }

  /** From Route Preview that was opened from Search. */
  async returnToMap() {
    await this.tapButton('رجوع');
    await expect(this.getButton('ابدأ')).toBeHidden();
    await this.tapButton('رجوع');
  }

  setPosition(position: LatLng) {
    return this.page.evaluate((point) => window.preview!.services.location.setPosition(point), position);
  }

  shareText(text: string) {
    return this.page.evaluate((value) => window.preview!.services.sharing.receiveText(value), text);
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate((value) => window.preview!.services.device.setOnline(value), isOnline);
  }

  moveAlongRoute(offsetM: number, sidewaysM = 0) {
    return this.page.evaluate((args) => window.preview!.moveAlongRoute(args[0], args[1]), [offsetM, sidewaysM]);
  }

  /** Sends a location every 20 m of the current leg at once, and parks on arrival or `shortM` before its end. */
  driveLeg(shortM = 0) {
    return this.page.evaluate((valueM) => {
      const { car, getActiveTrip } = window.preview!;
      const { guidance, state } = getActiveTrip()!;
      const hasArrived = () => ['atStop', 'arrived'].includes(getActiveTrip()!.state.status);
      const endM = guidance.path.lengthM - valueM;
      let { offsetM } = state;
      while (offsetM < endM && !hasArrived()) {
        offsetM = Math.min(endM, offsetM + 20);
        car.moveAlongRoute(offsetM, 0);
      }
      car.stopDriving();
    }, shortM);
  }

  jumpToTime(nowMs: number) {
    return this.page.evaluate((value) => window.preview!.jumpToTime(value), nowMs);
  }

  listNotifications() {
    return this.page.evaluate(() => window.preview!.services.notifications.listDelivered());
  }

  /** Returns the camera of the topmost map. */
  getCamera() {
    return this.page.evaluate(() => {
      const map = [...window.preview!.maps].at(-1)!;
      return { centre: { ...map.getCenter() }, zoom: map.getZoom() };
    });
  }

  /** Moves the topmost map as a drag would. */
  async panMap(centre: LatLng, zoom?: number) {
    const camera = { center: centre, zoom: zoom ?? (await this.getCamera()).zoom };
    await this.page.evaluate((options) => {
      [...window.preview!.maps].at(-1)!.jumpTo(options, { originalEvent: new MouseEvent('mousemove') });
    }, camera);
    await this.waitForMaps();
  }

  /** Taps the topmost map at `offset`, in points, from where it draws `point`. */
  async tapMap(point: LatLng, offset = { x: 0, y: 0 }) {
    await this.waitForMaps();
    const { x, y } = await this.page.evaluate((lngLat) => [...window.preview!.maps].at(-1)!.project(lngLat), point);
    await this.page
      .locator('.maplibregl-canvas')
      .last()
      .click({ position: { x: x + offset.x, y: y + offset.y } });
  }

  /** Taps the head of the upright pin at `point`. */
  tapPin(point: LatLng) {
    return this.tapMap(point, { x: 0, y: -29 });
  }

  /** Returns the names of the topmost map's logo and attribution where something else covers them. */
  listCoveredOrnaments() {
    return this.page.evaluate(() => {
      const container = [...window.preview!.maps].at(-1)!.getContainer().parentElement!;
      return [...container.querySelectorAll<HTMLElement>('[data-ornament]')]
        .filter((ornament) => {
          const { left, right, top, bottom } = ornament.getBoundingClientRect();
          const isCoveredAt = (x: number, y: number) => !ornament.contains(document.elementFromPoint(x, y));
          const [x, y] = [(left + right) / 2, (top + bottom) / 2];
          return (
            isCoveredAt(left + 2, y) ||
            isCoveredAt(right - 2, y) ||
            isCoveredAt(x, top + 2) ||
            isCoveredAt(x, bottom - 2)
          );
        })
        .map(({ dataset }) => dataset.ornament);
    });
  }

  /** Returns what the topmost map draws on `layerId`, each with the screen position of a point on it. */
  listDrawnFeatures(layerId: string) {
    return this.page.evaluate((id) => {
      const map = [...window.preview!.maps].at(-1);
      if (!map?.getLayer(id)) return [];
      return map.queryRenderedFeatures({ layers: [id] }).map(({ geometry, properties, layer }) => {
        const numbers = (geometry as GeoJSON.LineString).coordinates.flat(2);
        const index = 2 * Math.floor(numbers.length / 4);
        const { x, y } = map.project([numbers[index], numbers[index + 1]]);
        return { properties, color: String((layer as LineLayerSpecification).paint?.['line-color']), x, y };
      });
    }, layerId);
  }

  async countDrawnFeatures(layerId: string) {
    return (await this.listDrawnFeatures(layerId)).length;
  }

  async waitForMaps() {
    await this.page.waitForFunction(() => [...window.preview!.maps].every((map) => map.loaded() && !map.isMoving()));
  }
}
