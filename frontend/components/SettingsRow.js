import { StyleSheet, View } from 'react-native';
import { PALETTE, SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function SwitchIndicator({ isOn }) {
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? PALETTE.chartFill : PALETTE.slate },
        isOn && styles.trackOn,
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

/** A row for a Card with no padding. With isOn, the whole row is a switch. */
export function SettingsRow({ icon, label, detail, isOn, isDestructive = false, ...props }) {
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {isSwitch ? <SwitchIndicator isOn={isOn} /> : <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: PALETTE.white },
});
