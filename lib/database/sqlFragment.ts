import type { SqlValue } from '@/lib/services/sqlDriver';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

export function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}
