import { runExpo } from './runExpo';

const port = process.env.PORT ?? '8081';

void runExpo(['start', '--web', '--localhost', '--port', port, ...process.argv.slice(2)]);
