import { StyleSheet, View } from 'react-native';
import { AppCoveredContext } from '../../components/AppCoveredContext';
import { useLockStore } from '../../stores/lockStore';
import { LockScreen } from './LockScreen';

/** After the first unlock, children stay mounted under the cover, so no input or position is lost. */
export function LockGate({ children }) {
  const hasUnlocked = useLockStore((state) => state.hasUnlocked);
  const isCovered = useLockStore((state) => state.isLocked || state.isInactive);
  return (
    <AppCoveredContext value={isCovered}>
      {/* A view that can be flattened would re-parent its native children when it is hidden. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isCovered && <LockScreen />}
    </AppCoveredContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
