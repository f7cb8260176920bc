import http from 'node:http';
import serveHandler from 'serve-handler';

import { EXPORT_DIRECTORY } from './paths';
import { getPort } from './port';

const options = {
  public: EXPORT_DIRECTORY,
  rewrites: [{ source: '**', destination: '/index.html' }],
};

http
  .createServer((request, response) => void serveHandler(request, response, options))
  .listen(getPort(), '127.0.0.1');
