import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme.js';
import Segments from './Segments.js';

/** Fixed tabs above the selected tab's content. Each of `tabs` is `{ value, label, content }`. */
export default function TabbedContent({ label, tabs, initialValue }) {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  return (
    <>
      <View style={styles.tabs}>
        <Segments tabs label={label} options={tabs} value={selectedValue} onChange={setSelectedValue} />
      </View>
      {tabs.find(({ value }) => value === selectedValue).content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});
