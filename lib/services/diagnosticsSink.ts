export interface DiagnosticsSink {
  send(event: Readonly<Record<string, string | number | boolean>>): Promise<void>;
}
