import { DISTRICTS, OTHER_DISTRICT, searchDistricts, suggestDistricts } from '@botam/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../context/CoreContext.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Card from './Card.js';
import ErrorText from './ErrorText.js';
import SearchBar from './SearchBar.js';
import ToggleRow from './ToggleRow.js';

/** The bundled districts to choose from. Her position only suggests some, and never leaves the phone. */
export default function DistrictPicker({ value, onChange }) {
  const { t, language, format } = useLocale();
  const { location } = useServices();
  const [query, setQuery] = useState('');
  const nearby = useMutation({
    mutationFn: async () => suggestDistricts(await location.current()),
    onSuccess: () => setQuery(''),
  });

  const suggested = (!query && nearby.data) || [];
  const listed = query ? searchDistricts(query) : DISTRICTS.filter((district) => !suggested.includes(district));

  const group = (title, districts) => (
    <Card rows title={title}>
      <View role="radiogroup" aria-label={title ?? t('district.pickTitle')}>
        {districts.map(({ id, city, name }) => (
          <ToggleRow
            key={id}
            role="radio"
            title={(name ?? city)[language]}
            subtitle={name && city[language]}
            checked={id === value}
            onChange={() => onChange(id)}
          />
        ))}
      </View>
    </Card>
  );

  return (
    <>
      <SearchBar label={t('district.search')} value={query} onChange={setQuery} />
      <Button
        kind="plain"
        icon="crosshairs-gps"
        label={t('district.locate')}
        busy={nearby.isPending}
        onPress={() => nearby.mutate()}
      />
      <ErrorText text={nearby.error && format.error(nearby.error)} />
      {suggested.length > 0 && group(t('district.suggested'), suggested)}
      {listed.length === 0 && <AppText tone="muted">{t('district.noMatch')}</AppText>}
      {group(suggested.length > 0 ? t('district.all') : null, listed.length > 0 ? listed : [OTHER_DISTRICT])}
    </>
  );
}
