import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** A labeled, masked field that can be revealed. */
export function PassphraseField({ label, ...props }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{label}</AppText>
      <TextField
        label={label}
        secureTextEntry={!isRevealed}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        trailing={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textMuted"
            label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.button}
          />
        }
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  button: { marginRight: 4 },
});
