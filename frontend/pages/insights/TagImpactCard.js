import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BarRow } from '../../components/charts/BarRow';
import { Chip, ChipGroup } from '../../components/Chip';
import { formatCount } from '../../domain/text';
import { MOOD_COLORS, PALETTE } from '../../styles/tokens';
import { formatSigned } from './findingText';
import { InsightCard } from './InsightCard';

function describeTags({ lifting, lowering }) {
  if (lifting.length > 0) return `“${lifting[0].name}” goes with your better days`;
  if (lowering.length > 0) return `“${lowering[0].name}” goes with your harder days`;
  return 'No tag stands out yet';
}

function TagSection({ title, children }) {
  return (
    <View role="group" aria-label={title}>
      <AppText variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function TagImpactCard({ tags, entryCount }) {
  const navigation = useNavigation();
  const { lifting, lowering, neutral } = tags;
  const largestImpact = Math.max(...[...lifting, ...lowering].map((tag) => Math.abs(tag.impact)));
  const openTag = (tag) => navigation.navigate('Entries', { tagId: tag.id });

  function renderRow(tag) {
    const impactText = formatSigned(tag.impact, Math.abs(tag.impact) < 1 ? 1 : 0);
    const sampleText = formatCount(tag.entryCount, 'mood');
    return (
      <BarRow
        key={tag.id}
        name={tag.name}
        detail={sampleText}
        valueText={impactText}
        summary={`${tag.name}, ${impactText} points, ${sampleText}`}
        ratio={Math.abs(tag.impact) / largestImpact}
        color={tag.impact > 0 ? PALETTE.chartFill : MOOD_COLORS[1]}
        hasTrack={false}
        onPress={() => openTag(tag)}
      />
    );
  }

  return (
    <InsightCard
      icon="tag-outline"
      topic="Tags"
      title={describeTags(tags)}
      detail={`Score with and without it, in ${formatCount(entryCount, 'mood')}`}
    >
      {lifting.length > 0 && <TagSection title="Lifting">{lifting.map(renderRow)}</TagSection>}
      {lowering.length > 0 && <TagSection title="Lowering">{lowering.map(renderRow)}</TagSection>}
      {neutral.length > 0 && (
        <TagSection title="No clear effect">
          <ChipGroup>
            {neutral.map((tag) => (
              <Chip
                key={tag.id}
                label={`${tag.name} · ${formatCount(tag.entryCount, 'mood')}`}
                onPress={() => openTag(tag)}
              />
            ))}
          </ChipGroup>
        </TagSection>
      )}
    </InsightCard>
  );
}
