import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { listTypedCodes } from '@/lib/features/codes/typedValue';
import { logError } from '@/lib/services/logger';

// Encoding every format takes longer than the pause between two keys.
const TYPING_DELAY_MS = 120;

/** The codes that hold `value`, one for each format. */
export interface CodeChoices {
  value: string;
  codes: EncodedCode[];
  /** The codes of a newer value that are encoded so far, the likeliest first. */
  newerCodes: EncodedCode[];
}

/** Returns the previous value's choices until those of `value` are encoded, so nothing flickers. */
export function useCodeChoices(value: string): CodeChoices {
  const { clock, logger } = useRuntime();
  const [choices, setChoices] = useState<CodeChoices>({ value: '', codes: [], newerCodes: [] });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const newerCodes: EncodedCode[] = [];
    function onCode(code: EncodedCode): void {
      if (signal.aborted) return;
      newerCodes.push(code);
      setChoices((previous) => ({ ...previous, newerCodes: [...newerCodes] }));
    }
    const timeoutId = setTimeout(() => {
      listTypedCodes(clock, value, { signal, onCode }).then(
        (codes) => !signal.aborted && setChoices({ value, codes, newerCodes: [] }),
        (error) => logError(logger, 'listTypedCodes', error),
      );
    }, TYPING_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [clock, logger, value]);

  return choices;
}
