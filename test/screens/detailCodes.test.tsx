import { act, screen, waitFor } from '@testing-library/react-native';

import { BOARDING_PASS } from '@/test/support/boardingPass';
import { pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { renderDocument } from '@/test/support/renderDocument';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

let services;

beforeEach(async () => {
  services = await createTestDependencies();
});

function renderCode(value, fields = {}) {
  return renderDocument(
    services,
    { pages: [{}, { codes: [{ format: 'qr', value, ...fields }] }] },
    'Codes',
  );
}

describe('the Codes tab', () => {
  it('lists a code with its format, page and value', async () => {
    await renderCode('Locker 12');

    expect(await screen.findByTestId('code-card')).toHaveTextContent(/^Locker 12QR · Page 2/);
  });

  it('shows the add-on of a retail code', async () => {
    const payloadBase64 = btoa('978123456789751299');

    await renderCode('9781234567897', { format: 'ean13', payloadBase64 });

    expect(await screen.findByText('Add-on 51299')).toBeOnTheScreen();
  });

  it('expands a boarding pass to its raw value', async () => {
    await renderCode(BOARDING_PASS);

    await pressControl(/^Raw value/);

    expect(screen.getByTestId('code-value')).not.toHaveProp('numberOfLines');
  });

  it('copies the password of a Wi-Fi code', async () => {
    await renderCode('WIFI:T:WPA;S:Harbor Cafe;P:a\\;b;;');
    await screen.findByText('Harbor Cafe');

    await pressControl('Copy password');

    await screen.findByText('Copied');
    expect(services.clipboard.copyText).toHaveBeenCalledWith('a;b');
  });

  it('shows the real host of a link that has a user name', async () => {
    await renderCode('https://bank.example@other.example');

    expect(await screen.findByText('other.example')).toBeOnTheScreen();
  });

  it('opens an uppercase URL with its path unchanged', async () => {
    await renderCode('HTTPS://EXAMPLE.COM/A');

    await pressControl('Open');

    await waitFor(() =>
      expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com/A'),
    );
  });

  it('offers Copy and not Open for an unsupported link', async () => {
    await renderCode('javascript:alert(1)');

    expect(await screen.findByText('Unsupported link')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('lists a binary payload by its size', async () => {
    await renderCode('\u0000\u0001\u0002\u0003');

    expect(await screen.findByTestId('code-value')).toHaveTextContent('Binary data · 4 bytes');
  });

  it('reports that a code cannot be redrawn', async () => {
    await renderCode('\ufffd\u0001', { payloadBase64: null });

    expect(await screen.findByText(/can’t be redrawn exactly/)).toBeOnTheScreen();
  });

  it('reports that there is no code', async () => {
    await renderDocument(services, {}, 'Codes');

    expect(await screen.findByText('No codes found')).toBeOnTheScreen();
  });

  it('offers to add a code when there is none', async () => {
    await renderDocument(services, {}, 'Codes');

    expect(await screen.findByRole('button', { name: 'Add a code' })).toBeOnTheScreen();
  });

  it.each([
    ['typed', 1],
    ['detected', 0],
  ])('offers to remove a code only if it is typed: %s', async (origin, buttonCount) => {
    await renderCode('Locker 12', { origin });

    await screen.findByTestId('code-card');
    expect(screen.queryAllByRole('button', { name: /^Remove/ })).toHaveLength(buttonCount);
  });

  it('offers Retry after a failed detection', async () => {
    await renderDocument(services, { pages: [{ codeScanStatus: 'failed' }] }, 'Codes');

    await pressControl('Retry');

    expect(await screen.findByText('No codes found')).toBeOnTheScreen();
  });
});

describe('the full-screen code', () => {
  async function showCode() {
    await renderCode('Locker 12');
    await pressControl('Show');
    await waitFor(() => expect(services.screenBrightness.maximize).toHaveBeenCalledTimes(1));
  }

  it('keeps the brightness at maximum while it is open', async () => {
    await showCode();

    expect(services.screenBrightness.restore).not.toHaveBeenCalled();
  });

  it('restores the brightness when it closes', async () => {
    await showCode();

    await pressControl('Close');

    await waitFor(() => expect(services.screenBrightness.restore).toHaveBeenCalled());
  });

  it('restores the brightness in the background', async () => {
    await showCode();

    act(() => services.appLifecycle.emit('background'));

    expect(services.screenBrightness.restore).toHaveBeenCalled();
  });

  it('maximizes the brightness again on return', async () => {
    await showCode();
    act(() => services.appLifecycle.emit('background'));

    act(() => services.appLifecycle.emit('active'));

    expect(services.screenBrightness.maximize).toHaveBeenCalledTimes(2);
  });

  it('steps to the next code of the document', async () => {
    const codes = ['Seat 1', 'Seat 2'].map((value) => ({ format: 'qr', value }));
    const seeded = await seedDocument(services, { pages: [{ codes }] });
    renderApp(services, `/documents/${seeded.document.id}/codes/${seeded.codes[0].id}`);

    await pressControl('Next code');

    expect(await screen.findByText('Seat 2')).toBeOnTheScreen();
  });

  it('explains a code that does not exist', async () => {
    renderApp(services, '/documents/unknown/codes/unknown');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });
});
