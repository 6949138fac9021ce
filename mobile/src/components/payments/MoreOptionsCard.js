import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import TextField from '../TextField.js';
import ToggleRow from '../ToggleRow.js';

/** The rarely needed inputs. The card starts expanded when one is set, and expands when one is invalid. */
export default function MoreOptionsCard({ control }) {
  const { t } = useLocale();
  const { field: nuclearZone } = useController({ control, name: 'nuclearZone' });
  const [employment, monthsOfLast12] = useWatch({ control, name: ['employment', 'monthsOfLast12'] });
  const { errors } = useFormState({ control, name: 'monthsOfLast12' });
  const [isExpanded, setIsExpanded] = useState(nuclearZone.value || monthsOfLast12 !== '');
  if (errors.monthsOfLast12 && !isExpanded) setIsExpanded(true);

  return (
    <Card rows>
      <Row
        title={t('payments.form.more')}
        subtitle={t('payments.form.moreHint')}
        expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="primary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <ToggleRow
            title={t('payments.form.nuclearZone')}
            subtitle={t('payments.form.nuclearZoneHint')}
            checked={nuclearZone.value}
            onChange={nuclearZone.onChange}
          />
          {employment !== 'not_working' && (
            <TextField
              control={control}
              name="monthsOfLast12"
              label={t('payments.form.monthsOfLast12')}
              hint={t('payments.form.monthsOfLast12Hint')}
              placeholder={t('common.optional')}
              inputMode="numeric"
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: GAP, paddingBottom: 8 },
});
