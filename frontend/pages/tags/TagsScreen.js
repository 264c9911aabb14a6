import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { useAction } from '../../components/hooks/useAction';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { TagNameSheet } from '../../components/TagNameSheet';
import { formatCount } from '../../domain/text';
import { useTagStore } from '../../stores/tagStore';
import { SPACING } from '../../styles/tokens';

function TagRow({ tag, onRename, onDelete }) {
  return (
    <Card style={styles.row}>
      <Icon name="tag-outline" size={20} color="primary" />
      <AppText variant="bodyStrong" style={styles.name}>
        {tag.name}
      </AppText>
      <IconButton
        label={`Rename ${tag.name}`}
        icon="pencil-outline"
        color="textMuted"
        onPress={onRename}
      />
      <IconButton
        label={`Delete ${tag.name}`}
        icon="trash-can-outline"
        color="textMuted"
        onPress={onDelete}
      />
    </Card>
  );
}

function describeDeletion(entryCount) {
  if (entryCount === 0) return 'No entries use this tag.';
  return `It will be removed from ${formatCount(entryCount, 'entry', 'entries')}. Everything you wrote stays.`;
}

export function TagsScreen() {
  const { tags, createTag, renameTag, removeTag, countTaggedEntries } = useTagStore(
    (state) => state,
  );
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const askToDelete = useAction(async (tag) =>
    setSheet({ type: 'delete', tag, entryCount: await countTaggedEntries(tag.id) }),
  );

  const footer = (
    <>
      <ErrorText message={askToDelete.errorMessage} />
      <Button label="New tag" icon="plus" onPress={() => setSheet({ type: 'create' })} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title="Tags" />
      <FlatList
        data={tags}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: tag }) => (
          <TagRow
            tag={tag}
            onRename={() => setSheet({ type: 'rename', tag })}
            onDelete={() => askToDelete.run(tag)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title="No tags yet"
            message="Tag what fills your days, like Walk or Work, and Insights will show what goes with your best ones."
            focus="motivation"
          />
        }
      />
      {sheet?.type === 'create' && (
        <TagNameSheet
          title="New tag"
          submitLabel="Add tag"
          onSubmit={createTag}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'rename' && (
        <TagNameSheet
          title="Rename tag"
          submitLabel="Rename"
          initialName={sheet.tag.name}
          onSubmit={(name) => renameTag(sheet.tag, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          title={`Delete “${sheet.tag.name}”?`}
          message={describeDeletion(sheet.entryCount)}
          confirmLabel="Delete tag"
          onConfirm={() => removeTag(sheet.tag.id).then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 8, paddingHorizontal: SPACING.screen, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4, paddingRight: 6 },
  name: { flex: 1, marginLeft: 10 },
});
