import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_700Bold } from '@expo-google-fonts/noto-naskh-arabic/700Bold';

export const FONTS = {
  Naskh: NotoNaskhArabic_400Regular,
  NaskhBold: NotoNaskhArabic_700Bold,
  Mono: IBMPlexMono_500Medium,
};
