import { useTheme } from 'react-native-paper';

/** Returns the tokens of `constants/colors` for the current theme. */
export function useColors() {
  return useTheme().colors;
}
