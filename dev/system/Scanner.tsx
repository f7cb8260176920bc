import { useState, type ReactNode } from 'react';

import { createIncomingFile } from '@/dev/engines/blobs';
import { loadOnce } from '@/dev/engines/loadOnce';
import { renderSampleScans } from '@/dev/samples/sampleFiles';
import { getDeviceState } from '@/dev/services/deviceState';
import type { DocumentScanner } from '@/lib/services/camera';

import { presentDialog } from './presentDialog';

interface Paper {
  file: File;
  url: string;
}

const getPapers = loadOnce(async (): Promise<Paper[]> => {
  const samples = await Promise.all(
    (['lease', 'receipt', 'boarding-pass', 'wifi-card'] as const).map(renderSampleScans),
  );
  return samples.flat().map((file) => ({ file, url: URL.createObjectURL(file) }));
});

interface ScannerProps {
  papers: Paper[];
  onClose: (capturedPapers: Paper[]) => void;
}

function Scanner({ papers, onClose }: ScannerProps): ReactNode {
  const [capturedPapers, setCapturedPapers] = useState<Paper[]>([]);
  const [paperIndex, setPaperIndex] = useState(0);
  const paper = papers[paperIndex];
  if (!paper) throw new RangeError(`paperIndex ${paperIndex} is outside 0..${papers.length - 1}`);

  const showNextPaper = (): void => setPaperIndex((paperIndex + 1) % papers.length);
  const capturePaper = (): void => {
    setCapturedPapers([...capturedPapers, paper]);
    showNextPaper();
  };

  return (
    <>
      <header>
        <button onClick={() => onClose([])}>Cancel</button>
        <h1>Sample papers</h1>
        <button disabled={capturedPapers.length === 0} onClick={() => onClose(capturedPapers)}>
          Done
        </button>
      </header>
      <main>
        <img key={paper.url} src={paper.url} alt="The paper in the viewfinder" />
      </main>
      <ol aria-label="Captured pages">
        {capturedPapers.map(({ url }, index) => (
          <li key={index}>
            <img src={url} alt={`Captured page ${index + 1}`} />
          </li>
        ))}
      </ol>
      <footer>
        <button className="shutter" aria-label="Capture" onClick={capturePaper} />
        <button onClick={showNextPaper}>Next paper</button>
      </footer>
    </>
  );
}

/** Stands in for the system scanner, with sample papers in front of the camera. */
export const documentScanner: DocumentScanner = {
  async scanPages() {
    if (getDeviceState().isScannerUnavailable) throw new Error('The device has no scanner');
    const papers = await getPapers();
    const capturedPapers = await presentDialog<Paper[]>({
      label: 'Scanner',
      className: 'system-scanner',
      cancelResult: [],
      render: (close) => <Scanner papers={papers} onClose={close} />,
    });
    return capturedPapers.map(({ file }) => createIncomingFile(file));
  },
};
