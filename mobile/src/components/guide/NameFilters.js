import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import ChipGroup from '../ChipGroup.js';

export default function NameFilters({ filters, origins, onChange }) {
  const { t } = useLocale();
  const sexOptions = [
    { value: null, label: t('names.anySex') },
    { value: 'f', label: t('names.girls') },
    { value: 'm', label: t('names.boys') },
  ];
  const originOptions = [
    { value: null, label: t('names.anyOrigin') },
    ...origins.map((value) => ({ value, label: t(`names.origins.${value}`) })),
  ];

  return (
    <View>
      <ChipGroup
        scroll
        label={t('names.sex')}
        options={sexOptions}
        value={filters.sex}
        onChange={(sex) => onChange({ sex })}
      />
      <ChipGroup
        scroll
        label={t('names.origin')}
        options={originOptions}
        value={filters.origin}
        onChange={(origin) => onChange({ origin })}
      />
    </View>
  );
}
