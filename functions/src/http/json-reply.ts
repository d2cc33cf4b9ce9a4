import { gzipSync } from 'node:zlib';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/v2/https';

const MIN_COMPRESSED_BYTES = 1024;

/** A response that is serialized and compressed once, however many times it is sent. */
export class JsonReply<Body> {
  private readonly plainBytes: Buffer;
  private readonly gzippedBytes: Buffer | null;

  constructor(
    body: Body,
    private readonly getCacheControl: () => string = () => 'no-store',
  ) {
    this.plainBytes = Buffer.from(JSON.stringify(body));
    this.gzippedBytes = this.plainBytes.length >= MIN_COMPRESSED_BYTES ? gzipSync(this.plainBytes) : null;
  }

  /** Express adds the ETag, and answers 304 to a request that has it. */
  sendTo(request: Request, response: Response): void {
    response.type('json').vary('Accept-Encoding').set('Cache-Control', this.getCacheControl());
    if (this.gzippedBytes && request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(this.gzippedBytes);
    } else {
      response.send(this.plainBytes);
    }
  }
}
