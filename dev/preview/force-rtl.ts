import { I18nManager } from 'react-native';

// On a phone, the native project forces this. react-native-web leaves it undefined.
Object.assign(I18nManager, { isRTL: true });
document.documentElement.dir = 'rtl';
