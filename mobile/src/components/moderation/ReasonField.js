import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import ErrorText from '../ErrorText.js';
import ToggleRow from '../ToggleRow.js';

/** The `reason` field of a form, as a radio group. `hints[reason]` is rendered under the selected option. */
export default function ReasonField({ control, reasons, getTitle, hints = {} }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <>
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        {reasons.map((reason) => (
          <Fragment key={reason}>
            <ToggleRow
              role="radio"
              title={getTitle(reason)}
              checked={reason === field.value}
              onChange={() => field.onChange(reason)}
            />
            {reason === field.value && hints[reason]}
          </Fragment>
        ))}
      </View>
      <ErrorText text={fieldState.error && t('report.reasonRequired')} />
    </>
  );
}
