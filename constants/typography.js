// Font assets and text styles.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Poppins_700Bold,
  ...Ionicons.font,
};

export const MAX_FONT_SCALE = 2;

export const textStyles = {
  title: { fontFamily: 'Poppins_700Bold', fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: 'Poppins_700Bold', fontSize: 20, lineHeight: 28 },
  result: { fontFamily: 'Inter_700Bold', fontSize: 38 },
  key: { fontFamily: 'Inter_500Medium', fontSize: 30 },
  value: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
};
