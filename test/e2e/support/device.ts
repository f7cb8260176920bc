import type { Page } from '@playwright/test';
import fs from 'node:fs/promises';

import type { DeviceState } from '@/dev/services/deviceState';
import type { LifecycleState } from '@/lib/services/appLifecycle';

import type { InputFile } from './inputFiles';

/** Controls the preview's stand-ins for the phone. */
export class Device {
  constructor(private readonly page: Page) {}

  get scanner() {
    return this.page.getByRole('dialog', { name: 'Scanner' });
  }

  get browserSheet() {
    return this.page.getByRole('dialog', { name: 'Browser' });
  }

  /** `changes` persist across a reload. */
  setState(changes: Partial<DeviceState>) {
    return this.page.evaluate((state) => window.preview.updateDeviceState(state), changes);
  }

  setLifecycleState(state: LifecycleState) {
    return this.page.evaluate((newState) => window.preview.setLifecycleState(newState), state);
  }

  deliverNextNotification() {
    return this.page.evaluate(() => window.preview.deliverNextNotification());
  }

  /** Until the next launch, OCR finds no text. This saves loading and running Tesseract. */
  stubTextRecognizer() {
    return this.page.evaluate(() => {
      window.preview.runtime.textRecognizer.recognizeLines = async () => [];
    });
  }

  /**
   * Until the next launch, OCR never completes. A PDF still shows its embedded text, and its pages
   * cost no background OCR, but the recognition queue neither becomes idle nor stops.
   */
  stallTextRecognizer() {
    return this.page.evaluate(() => {
      window.preview.runtime.textRecognizer.recognizeLines = () => new Promise(() => {});
    });
  }

  /** Returns the brightness, and the diagnostics events since launch. */
  getLog() {
    return this.page.evaluate(() => window.preview.deviceLog);
  }

  /** Sends `files` to the app through the system's share action. */
  shareFiles(files: InputFile[]) {
    return this.page.evaluate(
      (entries) =>
        window.preview.shareFiles(entries.map(({ name, bytes }) => new File([bytes], name))),
      files.map(({ name, buffer }) => ({ name, bytes: new Uint8Array(buffer) })),
    );
  }

  /** Selects `files` in the picker that `openPicker` opens. */
  async pickFiles(files: InputFile[], openPicker: () => Promise<void>) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files);
  }

  /** Returns the file that `startShare` hands to the share sheet. */
  async receiveSharedFile(startShare: () => Promise<void>): Promise<InputFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), startShare()]);
    return {
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await fs.readFile(await download.path()),
    };
  }

  /** Captures `pageCount` pages in the open scanner. The first three are the sample lease. */
  async capturePages(pageCount: number) {
    for (let index = 0; index < pageCount; index++) {
      await this.scanner.getByRole('button', { name: 'Capture' }).click();
    }
    await this.scanner.getByRole('button', { name: 'Done' }).click();
  }
}
