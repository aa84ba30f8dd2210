import { Commissioner_400Regular } from '@expo-google-fonts/commissioner/400Regular';
import { Commissioner_600SemiBold } from '@expo-google-fonts/commissioner/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { StyleSheet } from 'react-native';

export const fontFiles = {
  Commissioner_400Regular,
  Commissioner_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
};

export const fonts = {
  sans: 'Commissioner_400Regular',
  sansBold: 'Commissioner_600SemiBold',
  serif: 'Literata_400Regular',
  serifBold: 'Literata_600SemiBold',
};

export const typography = StyleSheet.create({
  title: { fontFamily: fonts.serifBold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: fonts.serifBold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 27 },
  button: { fontFamily: fonts.sansBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 20 },
  bodyBold: { fontFamily: fonts.sansBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.sansBold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.sansBold, fontSize: 11, lineHeight: 14 },
});
