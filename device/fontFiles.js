import { fonts } from '../theme';

export const fontFiles = {
  [fonts.medium]: require('../assets/fonts/Montserrat-Medium.ttf'),
  [fonts.bold]: require('../assets/fonts/Montserrat-Bold.ttf'),
  [fonts.icons]: require('../assets/fonts/Ionicons.ttf'),
};
