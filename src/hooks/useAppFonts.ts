import { Exo2_400Regular } from '@expo-google-fonts/exo-2/400Regular';
import { Exo2_600SemiBold } from '@expo-google-fonts/exo-2/600SemiBold';
import { Orbitron_700Bold } from '@expo-google-fonts/orbitron/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { fontFamilies } from '../theme/tokens';

/** Returns true once loading has ended. After a failure the app runs with the system's fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.display]: Orbitron_700Bold,
    [fontFamilies.monospace]: SpaceMono_400Regular,
    [fontFamilies.body]: Exo2_400Regular,
    [fontFamilies.bodyStrong]: Exo2_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
