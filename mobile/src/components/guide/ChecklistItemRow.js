import { getEntryText, setChecklistItemDone } from '@botam/domain';
import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

function ChecklistItemRow({ item, onEdit }) {
  const { t, language } = useLocale();
  const change = useChange();
  const text = getEntryText(item, language);

  function handleToggle() {
    selectionAsync();
    change(setChecklistItemDone(item.id, !item.done));
  }

  return (
    <View style={styles.row}>
      <Touchable role="checkbox" label={text} checked={item.done} onPress={handleToggle} style={styles.checkbox}>
        <Icon name={item.done ? 'check-circle' : 'circle-outline'} size={28} tone={item.done ? 'green' : 'outline'} />
        <AppText tone={item.done ? 'muted' : 'text'} style={[styles.text, item.done && styles.doneText]}>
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
