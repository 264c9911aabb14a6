import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../styles/tokens';
import { AppText } from './AppText';

/** A tab's large title. children are shown at the trailing edge. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.gap,
    marginBottom: 8,
  },
});
