import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';

import type {DeviceSettings} from '../../dev/preview/deviceSettings';
import type {TestStore} from '../../dev/sampleStore/stores';

/** The app on one simulated phone: what a user does with it, and what the device holds. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', {name, exact: true});
  }

  getRadio(name: string): Locator {
    return this.page.getByRole('radio', {name, exact: true});
  }

  /** A string must be the element's whole text. Screens under the current one are excluded. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getRow(propertyName: string): Locator {
    return this.page
      .getByRole('button')
      .filter({has: this.page.getByText(propertyName, {exact: true})});
  }

  getSheet(): Locator {
    return this.page.getByRole('dialog');
  }

  getMapImage(): Locator {
    return this.page.getByTestId('map-image').filter({visible: true});
  }

  async submitAccessCode(code: string): Promise<void> {
    await this.getField('Store access code').fill(code);
    await this.getButton('Unlock').click();
  }

  async unlock({accessCode}: Pick<TestStore, 'accessCode'>): Promise<void> {
    await this.submitAccessCode(accessCode);
    await expect(this.getHeading('Properties')).toBeVisible();
  }

  /** Ends on the Properties tab. */
  async unlockAsManager(store: TestStore): Promise<void> {
    await this.unlock(store);
    await this.openTab('Settings');
    await this.getField('Manager code').fill(store.managerCode);
    await this.getButton('Unlock').click();
    await expect(this.getButton('Store settings')).toBeVisible();
    await this.openTab('Properties');
  }

  async openTab(name: 'Properties' | 'Gate codes' | 'Settings'): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Searches first, because the list renders only the rows near the viewport. */
  async openProperty(name: string): Promise<void> {
    await this.getField('Search name or address').fill(name);
    await this.getRow(name).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  /** Opens the editor from Property Detail and types code, without saving. */
  async typeGateCode(code: string): Promise<void> {
    await this.getButton('Edit gate code').click();
    await this.getField('Gate code').fill(code);
  }

  async saveGateCode(code: string): Promise<void> {
    await this.typeGateCode(code);
    await this.getButton('Save').click();
  }

  async pickMapFromGallery(png: Buffer): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.getButton('Gallery').click(),
    ]);
    await fileChooser.setFiles({
      name: 'map.png',
      mimeType: 'image/png',
      buffer: png,
    });
    await expect(this.getMapImage()).toBeVisible();
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      values => window.previewDevice.updateSettings(values),
      changes,
    );
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.previewDevice.services.appLifecycle.setForeground(value),
      isForeground,
    );
  }

  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(
      () => window.previewDevice.services.links.openedUrls,
    );
  }

  listMapFileNames(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const files =
        await window.previewDevice.services.mapFileStorage.listFiles();
      return files.map(file => file.name);
    });
  }

  async waitForMapFiles(fileCount: number): Promise<void> {
    await expect.poll(() => this.listMapFileNames()).toHaveLength(fileCount);
  }

  /** The size of the decoded map on screen; 0 × 0 until it has loaded. */
  getMapPixelSize(): Promise<{width: number; height: number}> {
    return this.getMapImage().evaluate((image: HTMLImageElement) => ({
      width: image.naturalWidth,
      height: image.naturalHeight,
    }));
  }
}
