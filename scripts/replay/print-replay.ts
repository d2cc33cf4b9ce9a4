import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Passes the text of the file named on the command line to `replay`, and prints the result as one line of JSON. */
export async function printReplay(usage: string, replay: (text: string) => unknown): Promise<void> {
  const [path] = process.argv.slice(2);
  try {
    if (!path) throw new Error(`Usage: ${usage}`);
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
    const text = new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
    console.log(JSON.stringify(await replay(text)));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(code?.startsWith('Z_') ? `${path} is not a complete gzip file: ${message}` : message);
    process.exitCode = 1;
  }
}
