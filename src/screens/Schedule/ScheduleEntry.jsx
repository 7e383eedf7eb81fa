import { useNavigation } from '@react-navigation/native';
import GripIcon from 'lucide-react-native/icons/grip-vertical';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText.jsx';
import { Badge } from '../../components/Badge.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Row } from '../../components/layout/Stack.jsx';
import { RecordBadge } from '../../components/RecordBadge.jsx';
import { Touchable } from '../../components/Touchable.jsx';
import { usePartnerName } from '../../services/api/partners.js';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme/index.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useDeliveryStatus } from '../Requests/useRequestStatuses.js';
import { formatHour } from './formatHour.js';

/** `onDrag` and `onDrop` get the distance from the top of the parent view to the entry's centre. */
function useVerticalDrag({ onDrag, onDrop }) {
  const translationY = useSharedValue(0);
  const centerY = useSharedValue(0);
  const gesture = usePanGesture({
    // Below the scroll view's own threshold, so that the handle wins the touch.
    minDistance: 2,
    onUpdate: event => {
      'worklet';
      translationY.set(event.translationY);
      scheduleOnRN(onDrag, centerY.get() + event.translationY);
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(
        onDrop,
        centerY.get() + (event.canceled ? 0 : event.translationY),
      );
      translationY.set(withTiming(0));
    },
  });
  return {
    gesture,
    dragStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: translationY.get() }],
    })),
    handleLayout: ({ nativeEvent: { layout } }) =>
      centerY.set(layout.y + layout.height / 2),
  };
}

/** `targetHour` is the slot under the entry while it is dragged, and otherwise null. */
export function ScheduleEntry({
  request,
  isDraggable,
  targetHour,
  hasVehicleConflict,
  onDrag,
  onDrop,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const customerName = usePartnerName(request.customerId);
  const status = useDeliveryStatus(request);
  const { gesture, dragStyle, handleLayout } = useVerticalDrag({
    onDrag,
    onDrop,
  });
  const isDragging = targetHour !== null;
  const requestId = request.id;

  return (
    <Animated.View
      onLayout={handleLayout}
      style={[styles.entry, isDragging && styles.draggedEntry, dragStyle]}
    >
      <Touchable
        onPress={() => navigation.navigate('RequestDetail', { requestId })}
        style={styles.content}
      >
        <Row>
          <AppText
            variant="bodyStrong"
            color={isDragging ? 'onPrimary' : 'textPrimary'}
            numberOfLines={2}
            style={styles.name}
          >
            {customerName}
          </AppText>
          {status !== 'scheduled' && <RecordBadge status={status} />}
        </Row>
        <AppText
          variant="bodySmall"
          color={isDragging ? 'onPrimary' : 'textTertiary'}
        >
          {isDragging
            ? t('schedule.releaseToMove', { time: formatHour(targetHour) })
            : joinDetails(request.number, request.vehicle)}
        </AppText>
        {hasVehicleConflict && (
          <Row style={styles.warning}>
            <Badge
              tone="warning"
              icon={TriangleAlertIcon}
              label={t('schedule.vehicleConflictBadge')}
            />
          </Row>
        )}
      </Touchable>
      {isDraggable && (
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <Touchable
              aria-label={t('schedule.changeSlotOf', {
                number: request.number,
              })}
              disabled={isDragging}
              onPress={() => navigation.navigate('SlotForm', { requestId })}
              style={styles.handle}
            >
              <Icon
                icon={GripIcon}
                color={isDragging ? 'onPrimary' : 'textSecondary'}
              />
            </Touchable>
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  draggedEntry: { zIndex: 1, backgroundColor: colors.primary },
  content: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  name: { flex: 1 },
  warning: { paddingTop: SPACING.xs },
  handle: {
    flexGrow: 1,
    width: TOUCH_TARGET_SIZE,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
