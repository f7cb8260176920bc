import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import './system.css';

interface DialogOptions<Result> {
  label: string;
  className: 'system-alert' | 'system-browser' | 'system-scanner';
  /** The result when the dialog is closed with Escape. */
  cancelResult: Result;
  render: (close: (result: Result) => void) => ReactNode;
}

/** Shows `options.render` as a modal system view. Resolves with the result passed to `close`. */
export function presentDialog<Result>(options: DialogOptions<Result>): Promise<Result> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.ariaLabel = options.label;
  dialog.className = options.className;
  const root = createRoot(dialog);

  return new Promise((resolve) => {
    function closeDialog(result: Result): void {
      root.unmount();
      dialog.remove();
      resolve(result);
    }
    dialog.onclose = () => closeDialog(options.cancelResult);
    root.render(options.render(closeDialog));
    dialog.showModal();
  });
}
