import { createDiagnosticsSink } from '@/lib/device/diagnosticsSink';

const DIAGNOSTICS_URL = 'https://diagnostics.example/events';
const EVENT = { name: 'documentSaved', pageCount: 2 };

const mockFetch = (response) => jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);

afterEach(() => jest.restoreAllMocks());

it('makes no request when the build has no URL', async () => {
  const fetch = mockFetch({ ok: true });

  await createDiagnosticsSink(undefined).send(EVENT);

  expect(fetch).not.toHaveBeenCalled();
});

it('posts the event as JSON', async () => {
  const fetch = mockFetch({ ok: true });

  await createDiagnosticsSink(DIAGNOSTICS_URL).send(EVENT);

  expect(fetch).toHaveBeenCalledWith(
    DIAGNOSTICS_URL,
    expect.objectContaining({ method: 'POST', body: JSON.stringify(EVENT) }),
  );
});

it('rejects when the server returns an error status', async () => {
  mockFetch({ ok: false, status: 503 });

  await expect(createDiagnosticsSink(DIAGNOSTICS_URL).send(EVENT)).rejects.toThrow('503');
});
