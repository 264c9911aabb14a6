import { StyleSheet, Text } from 'react-native';
import { splitByMatches } from '../../domain/timeline';
import { useColors } from '../../styles/theme';
import { AppText } from '../AppText';

/** An AppText that marks the occurrences of searchTerms in text. */
export function HighlightedText({ text, searchTerms = [], ...props }) {
  const colors = useColors();
  if (searchTerms.length === 0) return <AppText {...props}>{text}</AppText>;
  const matchColors = { color: colors.text, backgroundColor: colors.selectedBackground };
  return (
    <AppText {...props}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={[styles.match, matchColors]}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { textDecorationLine: 'underline' },
});
