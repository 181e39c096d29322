import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../ports/SplashScreen';

export const nativeSplashScreen: SplashScreen = { hide: () => void BootSplash.hide({ fade: true }) };
