import { I18nManager } from 'react-native';

// On a phone, the native project forces this. react-native-web leaves it undefined.
Object.assign(I18nManager, { isRTL: true });
document.documentElement.dir = 'rtl';

// A phone cancels a tap once the finger has moved. A browser sends a click at the end of a drag with the mouse.
const MAX_TAP_DISTANCE = 10;
let pressX = 0;
addEventListener('pointerdown', (event) => (pressX = event.x), { capture: true });
addEventListener(
  'click',
  (event) => event.detail > 0 && Math.abs(event.x - pressX) > MAX_TAP_DISTANCE && event.stopPropagation(),
  { capture: true },
);
