import { printReplay } from './print-replay';
import { parseDrive, replayDrive } from './replay-drive';

printReplay('npm run replay:drive -- FILE.json', (text) => replayDrive(parseDrive(text)));
