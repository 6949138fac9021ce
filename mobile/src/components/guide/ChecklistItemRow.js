import { getEntryText, setChecklistItemDone } from '@botam/domain';
import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useRecords } from '../../hooks/useRecords.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

function ChecklistItemRow({ item, onEdit }) {
  const { t, language } = useLocale();
  const change = useChange();
  // `item` comes from the deferred list, so the row reads its own state to show a tick at once.
  const isDone = useRecords('checklistItems', (items) => (items[item.id] ?? item).done);
  const text = getEntryText(item, language);

  function handleToggle() {
    selectionAsync();
    change(setChecklistItemDone(item.id, !isDone));
  }

  return (
    <View style={styles.row}>
      <Touchable role="checkbox" label={text} checked={isDone} onPress={handleToggle} style={styles.checkbox}>
        <Icon name={isDone ? 'check-circle' : 'circle-outline'} size={28} tone={isDone ? 'green' : 'outline'} />
        <AppText tone={isDone ? 'muted' : 'text'} style={[styles.text, isDone && styles.doneText]}>
          {text}
        </AppText>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={t('checklists.editItem', { text })}
        onPress={() => onEdit(item)}
      />
    </View>
  );
}

export default memo(ChecklistItemRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
