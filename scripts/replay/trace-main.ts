import { printReplay } from './print-replay';
import { replayTrace } from './replay-trace';
import { parseTrace } from './trace-file';

printReplay('npm run replay:trace -- FILE.csv', (text) => replayTrace(parseTrace(text)));
