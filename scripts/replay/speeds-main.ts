import { printReplay } from './print-replay';
import { replaySpeeds } from './replay-speeds';
import { parseSpeeds } from './speeds-file';

void printReplay('npm run replay:speeds -- FILE.csv.gz', (text) => replaySpeeds(parseSpeeds(text)));
