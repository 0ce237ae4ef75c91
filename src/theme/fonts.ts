import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';

/** The bundled font files, by the family names in `tokens.ts`. */
export const fontAssets = {
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_600SemiBold,
  Onest_400Regular,
  Onest_500Medium,
  Onest_600SemiBold,
};
