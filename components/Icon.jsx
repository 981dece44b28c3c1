// A decorative Ionicons glyph in a theme colour.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '@/context/ThemeContext';

export function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
