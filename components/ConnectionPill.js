import { StyleSheet, View } from 'react-native';

import { useCameraSession } from '../contexts/CameraSessionContext';
import { useLanguage } from '../contexts/LanguageContext';
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from '../theme';
import Icon from './Icon';
import Pill from './Pill';
import Text from './Text';

const STATE_COLORS = {
  disconnected: colors.secondaryText,
  connecting: colors.accent,
  connected: colors.success,
  error: colors.danger,
};

const BATTERY_STEPS = [
  { minimumPercent: 75, icon: 'battery-full-outline', color: 'secondaryText' },
  { minimumPercent: 15, icon: 'battery-half-outline', color: 'secondaryText' },
  { minimumPercent: -Infinity, icon: 'battery-dead-outline', color: 'danger' },
];

/** The camera's connection state and battery. `showsModel` names a connected camera. */
export default function ConnectionPill({ showsModel = false, style }) {
  const { t, format } = useLanguage();
  const { state, model, batteryLevel } = useCameraSession();
  const isConnected = state === 'connected';
  const battery =
    isConnected &&
    Number.isFinite(batteryLevel) &&
    BATTERY_STEPS.find((step) => batteryLevel >= step.minimumPercent);

  return (
    <Pill accessible style={style}>
      <View style={[styles.dot, { backgroundColor: STATE_COLORS[state] }]} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.label}>
        {t(isConnected && showsModel ? `cameraModels.${model}` : `connection.${state}`)}
      </Text>
      {battery && (
        <View style={styles.battery}>
          <Icon name={battery.icon} size={18} color={battery.color} />
          <Text
            variant="caption"
            color={battery.color}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            aria-label={t('connection.battery', { percent: format.percent(batteryLevel / 100) })}
            isTabular
          >
            {format.percent(batteryLevel / 100)}
          </Text>
        </View>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.round },
  label: { flexShrink: 1 },
  battery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
