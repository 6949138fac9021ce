import { getEntryText } from '@botam/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AddItemForm from '../../components/guide/AddItemForm.js';
import ChecklistItemRow from '../../components/guide/ChecklistItemRow.js';
import ChecklistProgress from '../../components/guide/ChecklistProgress.js';
import EditEntrySheet from '../../components/guide/EditEntrySheet.js';
import RowList from '../../components/guide/RowList.js';
import IconButton from '../../components/IconButton.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import { GUTTER } from '../../constants/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useLocale } from '../../hooks/useLocale.js';
import { formatChecklistProgress } from '../../i18n/formatChecklistProgress.js';

export default function ChecklistScreen({ navigation, route }) {
  const { t, language } = useLocale();
  const checklist = useChecklists().find(({ id }) => id === route.params.id);
  const listRef = useRef(null);
  const [isEditingList, setIsEditingList] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const [addedCount, setAddedCount] = useState(0);
  useAnnouncement(checklist && formatChecklistProgress(t, checklist));

  useEffect(() => {
    if (addedCount > 0) listRef.current?.scrollToEnd({ animated: false });
  }, [addedCount]);

  if (!checklist) return <UnavailablePage />;

  return (
    <Screen
      title={getEntryText(checklist, language)}
      scroll={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('checklists.edit.checklists')}
          onPress={() => setIsEditingList(true)}
        />
      }
      footer={<AddItemForm checklist={checklist} onAdded={() => setAddedCount((count) => count + 1)} />}
    >
      <View style={styles.progress}>
        <ChecklistProgress checklist={checklist} />
      </View>
      <RowList
        ref={listRef}
        data={checklist.items}
        renderRow={(item) => <ChecklistItemRow item={item} onEdit={setEditedItem} />}
        empty={<Placeholder icon="format-list-checks" text={t('checklists.noItems')} />}
      />
      {isEditingList && (
        <EditEntrySheet
          collection="checklists"
          entry={checklist}
          onBeforeDelete={() => navigation.goBack()}
          onDismiss={() => setIsEditingList(false)}
        />
      )}
      {editedItem && (
        <EditEntrySheet collection="checklistItems" entry={editedItem} onDismiss={() => setEditedItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});
