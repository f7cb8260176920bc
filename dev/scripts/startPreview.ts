import { getPort } from './port';
import { runExpo } from './runExpo';

void runExpo(['start', '--web', '--localhost', '--port', `${getPort()}`, ...process.argv.slice(2)]);
