import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountCard } from '../../components/CountCard';
import { formatCount } from '../../domain/text';

const PAGE_SIZE = 20;

function SkippedRowsCard({ skippedRows }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        Skipped rows
      </AppText>
      {skippedRows.slice(0, shownCount).map(({ rowNumber, reason }) => (
        <AppText key={rowNumber} variant="caption" color="textMuted">
          Row {rowNumber}: {reason}
        </AppText>
      ))}
      {shownCount < skippedRows.length && (
        <Button
          label="Show more"
          variant="link"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

/** Accounts for every row of the file. */
export function RowReport({ plan, newLabel }) {
  const { newEntries, duplicateCount, skippedRows } = plan;
  const rowCount = newEntries.length + duplicateCount + skippedRows.length;
  return (
    <>
      <CountCard
        title={`${formatCount(rowCount, 'row')} in this file`}
        rows={[
          { icon: 'plus-circle-outline', label: newLabel, count: newEntries.length },
          { icon: 'check-circle-outline', label: 'Already here', count: duplicateCount },
          { icon: 'minus-circle-outline', label: 'Skipped', count: skippedRows.length },
        ]}
      />
      {skippedRows.length > 0 && <SkippedRowsCard skippedRows={skippedRows} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
