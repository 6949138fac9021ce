import { DISPLAY_NAME_MAX, patchProfile, profileFields } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import StepScreen from '../../components/StepScreen.js';
import TextField from '../../components/TextField.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';

const resolver = zodResolver(profileFields.pick({ displayName: true }));

export default function DisplayNameScreen({ navigation }) {
  const { t } = useLocale();
  const change = useChange();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: useProfile().displayName ?? '' },
  });

  const save = handleSubmit(async (fields) => {
    if (await change(patchProfile(fields))) navigation.goBack();
  });

  return (
    <StepScreen
      title={t('displayName.title')}
      lead={t('displayName.lead')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card>
        <TextField
          control={control}
          name="displayName"
          label={t('displayName.label')}
          limit={DISPLAY_NAME_MAX}
          autoCapitalize="words"
          autoComplete="given-name"
          onSubmitEditing={save}
        />
      </Card>
    </StepScreen>
  );
}
