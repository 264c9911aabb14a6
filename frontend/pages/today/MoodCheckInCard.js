import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodFace } from '../../components/MoodFace';
import { Touchable } from '../../components/Touchable';
import { MOOD_LABELS, MOODS } from '../../domain/mood';
import { SPACING } from '../../styles/tokens';

export function MoodCheckInCard() {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="heading" role="heading" style={styles.question}>
          How are you feeling?
        </AppText>
        <Button
          label="Log mood"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('MoodEntry')}
          style={styles.link}
        />
      </View>
      <View style={styles.row}>
        {MOODS.map((mood) => (
          <Touchable
            key={mood}
            label={MOOD_LABELS[mood]}
            onPress={() => navigation.navigate('MoodEntry', { mood })}
          >
            <MoodFace mood={mood} size={46} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  question: { flex: 1 },
  link: { paddingLeft: 8, marginRight: -SPACING.card },
});
