import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Passes the text of the file named on the command line to `replay`, and prints the result as one line of JSON. */
export function printReplay(usage: string, replay: (text: string) => unknown): void {
  const [path] = process.argv.slice(2);
  try {
    if (!path) throw new Error(`Usage: ${usage}`);
    const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
    console.log(JSON.stringify(replay(text)));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
