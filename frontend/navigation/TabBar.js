import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useColors } from '../styles/theme';

const TAB_ICONS = {
  Today: 'weather-sunset-up',
  Library: 'headphones',
  Journal: 'notebook-outline',
  Insights: 'chart-line',
  Profile: 'account-outline',
};

export function TabBar({ state, navigation, insets }) {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: Math.max(insets.bottom - 8, 0),
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View
              style={[styles.pill, isSelected && { backgroundColor: colors.selectedBackground }]}
            >
              <Icon name={TAB_ICONS[route.name]} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'footnoteStrong' : 'footnote'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
});
