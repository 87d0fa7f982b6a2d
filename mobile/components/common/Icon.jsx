import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ICON_SIZE } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/** A decorative icon. `size` is a key of ICON_SIZE and `color` is a color token. */
export function Icon({ name, size = 'md', color = 'secondaryText' }) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />
  );
}
