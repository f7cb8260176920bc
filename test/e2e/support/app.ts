import { expect, type Page } from '@playwright/test';

import { commonStrings, detailStrings, importStrings } from '@/lib/i18n/strings';

import { Device } from './device';
import type { InputFile } from './inputFiles';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app as its user does. Locators skip the screens that the top one covers. */
export class App {
  constructor(readonly page: Page) {}

  /** Starts the app, or restarts it with its stored data, on the screen at `path`. */
  async launch(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.preview);
  }

  getByRole(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getDocumentCard(title: string) {
    return this.getByTestId('document-card').filter({ hasText: title });
  }

  tap(name: string | RegExp, role: Role = 'button') {
    return this.getByRole(role, name).click();
  }

  /** Taps the button `name` in the open sheet. The screen behind it can have one of the same name. */
  tapInSheet(name: string) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** From the Library or Scan: imports `files`, and leaves the app on Page Review. */
  async importFiles(files: InputFile[]) {
    await this.tap(commonStrings.import);
    await new Device(this.page).pickFiles(files, () => this.tap(importStrings.files));
  }

  /** From Page Review: saves the draft as the document `title`, and leaves the app on its Detail. */
  async saveDraft(title: string, categoryName?: string) {
    await this.tap(commonStrings.save);
    await this.getByTestId('title-input').fill(title);
    if (categoryName) await this.tap(categoryName, 'radio');
    await this.tap(commonStrings.save);
    await expect(this.getByRole('button', detailStrings.editPages)).toBeVisible();
  }

  /** From the Library: imports and saves `files`, and leaves the app on the document's Detail. */
  async createDocument(title: string, files: InputFile[]) {
    await this.importFiles(files);
    await this.saveDraft(title);
  }

  /** From a screen that has the menu button: opens the drawer's entry `screenName`. */
  async openFromDrawer(screenName: string) {
    await this.tap(commonStrings.openMenu);
    await this.tap(screenName);
  }

  /** Waits until every page shows its text, which background OCR can still add to. */
  async waitForText() {
    const listUnrecognizedPages = () =>
      this.page.evaluate(() =>
        window.preview.runtime.database.query("SELECT id FROM pages WHERE ocr_status <> 'done'"),
      );
    await expect.poll(listUnrecognizedPages).toEqual([]);
  }

  waitForRecognition() {
    return this.page.evaluate(() => window.preview.runtime.recognitionQueue.waitUntilIdle());
  }
}
