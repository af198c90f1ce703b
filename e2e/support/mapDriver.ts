import { expect, type Page } from '@playwright/test';

interface DrawnPin {
  title: string;
  count: number;
  isSelected: boolean;
  x: number;
  y: number;
}

const LONG_PRESS_DURATION_MS = 800;

/** Operates the map that is in front, through the data attributes of the preview's MapView. */
export class MapDriver {
  constructor(private readonly page: Page) {}

  private get canvas() {
    return this.page.getByTestId('map-canvas').filter({ visible: true }).last();
  }

  waitUntilIdle() {
    return expect(this.canvas).toHaveAttribute('data-is-idle', 'true');
  }

  private async readState(name: string) {
    await this.waitUntilIdle();
    return JSON.parse((await this.canvas.getAttribute(`data-${name}`))!);
  }

  getCamera(): Promise<{ center: { lat: number; lng: number }; zoom: number }> {
    return this.readState('camera');
  }

  listPins(): Promise<DrawnPin[]> {
    return this.readState('pins');
  }

  async listPinTitles() {
    return (await this.listPins()).map(pin => pin.title);
  }

  async tapPin(title: string) {
    await expect.poll(() => this.listPinTitles()).toContain(title);
    const { x, y } = (await this.listPins()).find(pin => pin.title === title)!;
    await this.canvas.click({ position: { x, y } });
  }

  /** Positions are in points from the map's top left corner. */
  longPress(x: number, y: number) {
    return this.canvas.click({
      position: { x, y },
      delay: LONG_PRESS_DURATION_MS,
    });
  }

  async drag(from: { x: number; y: number }, to: { x: number; y: number }) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 4 });
    await this.page.mouse.up();
  }
}
