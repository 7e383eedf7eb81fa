import { useColors } from '../theme/index.js';

/** `icon` is a lucide component and `color` a colour token. */
export function Icon({
  icon: LucideIcon,
  color = 'textSecondary',
  size = 20,
  strokeWidth = 2,
}) {
  const colors = useColors();
  return (
    <LucideIcon
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={{ minWidth: size }}
    />
  );
}
