import { App } from './support/app';
import { Device } from './support/device';
import { expect, isolatedTest } from './support/test';

isolatedTest(
  'with diagnostics off, no request leaves the origin',
  async ({ baseURL, context, page, inputFiles }) => {
    // The listener has to be attached before the launch, so this test does not use the `app` fixture.
    const requestedOrigins = new Set<string>();
    context.on('request', (request) => {
      if (!request.url().startsWith('data:')) requestedOrigins.add(new URL(request.url()).origin);
    });
    const app = new App(page);
    await app.launch();

    await app.createDocument('Every engine', [
      await inputFiles.createPdf(1),
      await inputFiles.createTextImage('Printed words'),
      await inputFiles.createCodeImage('https://example.com/'),
    ]);
    await app.waitForRecognition();
    await app.tap(/^Codes/, 'tab');
    await expect(app.getByTestId('code-image')).toBeVisible();

    expect([...requestedOrigins]).toEqual([baseURL]);
    expect((await new Device(page).getLog()).diagnosticsEvents).toEqual([]);
  },
);
