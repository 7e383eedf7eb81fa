import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, useColors } from '../../theme/index.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Column, Row } from '../layout/Stack.jsx';

const ICONS_BY_TONE = {
  neutral: InfoIcon,
  info: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  critical: CircleAlertIcon,
};

export function Notice({
  tone,
  icon = ICONS_BY_TONE[tone],
  title,
  message,
  style,
  children,
}) {
  const colors = useColors();
  const color = `${tone}Text`;
  return (
    <Row
      role="alert"
      aria-live="polite"
      align="flex-start"
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Background`] },
        style,
      ]}
    >
      <Icon icon={icon} color={color} />
      <Column gap="sm" isFlexible>
        <Column>
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="bodySmall" color={color}>
              {message}
            </AppText>
          )}
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
});
