import type { DiagnosticsSink } from '@/lib/services/diagnosticsSink';

const REQUEST_TIMEOUT_MS = 10_000;

/** Posts each event to `url` as JSON. Without a `url`, events are discarded. */
export function createDiagnosticsSink(url: string | undefined): DiagnosticsSink {
  return {
    async send(event) {
      if (!url) return;
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(event),
        credentials: 'omit',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The diagnostics URL returned status ${response.status}`);
    },
  };
}
