import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { SessionArt } from '../../components/SessionArt';
import { formatSessionLength } from '../../components/SessionRow';
import { Sheet } from '../../components/Sheet';
import { TIMERS } from '../../content/catalog';

const DEFAULT_DURATION_SEC = 600;

export function TimerSheet({ onClose }) {
  const navigation = useNavigation();
  const [selectedTimer, setSelectedTimer] = useState(() =>
    TIMERS.find((timer) => timer.durationSec === DEFAULT_DURATION_SEC),
  );

  function startTimer() {
    onClose();
    navigation.navigate('Player', { sessionId: selectedTimer.id });
  }

  return (
    <Sheet title="Sit in silence" onClose={onClose}>
      <View style={styles.artwork}>
        <SessionArt seed={selectedTimer.id} focus={selectedTimer.focus} size={132} isRound />
      </View>
      <AppText color="textMuted" align="center">
        A bell to begin, a bell to end, and quiet in between. You can lock your phone.
      </AppText>
      <ChipGroup role="radiogroup" aria-label="Length" style={styles.lengths}>
        {TIMERS.map((timer) => (
          <Chip
            key={timer.id}
            role="radio"
            label={formatSessionLength(timer)}
            isSelected={timer === selectedTimer}
            onPress={() => setSelectedTimer(timer)}
          />
        ))}
      </ChipGroup>
      <Button label="Begin" icon="bell-outline" onPress={startTimer} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center' },
  lengths: { justifyContent: 'center' },
});
