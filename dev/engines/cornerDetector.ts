import { createCornerDetector } from '@/lib/features/corners/createCornerDetector';
import { systemClock } from '@/lib/services/clock';

import { imageProcessor } from './imageProcessor';

export const cornerDetector = createCornerDetector(imageProcessor, systemClock);
