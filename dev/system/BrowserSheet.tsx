import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import type { LinkOpener } from '@/lib/services/sharing';

import { presentDialog } from './presentDialog';

function BrowserSheet({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  return (
    <>
      <header>
        <button onClick={onClose}>Done</button>
        <h1>{new URL(url).host}</h1>
      </header>
      <main>
        <Icon name="web" size={56} color="control" />
        <strong>{url}</strong>
        <p>On a phone, the page loads here.</p>
      </main>
    </>
  );
}

/** Shows the URL without requesting it. */
export const linkOpener: LinkOpener = {
  openUrl: (url) =>
    presentDialog({
      label: 'Browser',
      className: 'system-browser',
      cancelResult: undefined,
      render: (close) => <BrowserSheet url={url} onClose={() => close(undefined)} />,
    }),
};
