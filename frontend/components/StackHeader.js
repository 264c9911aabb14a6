import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed or modal screen. children are shown at the trailing edge. */
export function StackHeader({ title, subtitle, isModal = false, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        iconSize={isModal ? 24 : 30}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title && (
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});
