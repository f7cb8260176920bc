import { runCleanups } from './cleanups';

afterEach(runCleanups);
