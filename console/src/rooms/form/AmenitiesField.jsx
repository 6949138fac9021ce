import { AMENITIES } from '@botam/domain';
import { Checkbox, FormControl, FormControlLabel, FormGroup, FormLabel } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useController } from 'react-hook-form';

export default function AmenitiesField({ control }) {
  const translate = useTranslate();
  const { field } = useController({ control, name: 'amenities' });

  function handleChange(changed, isChecked) {
    field.onChange(AMENITIES.filter((amenity) => (amenity === changed ? isChecked : field.value.includes(amenity))));
  }

  return (
    <FormControl component="fieldset">
      <FormLabel component="legend">{translate('rooms.fields.amenities')}</FormLabel>
      <FormGroup sx={{ display: 'grid', gridTemplateColumns: { sm: '1fr 1fr' } }}>
        {AMENITIES.map((amenity) => (
          <FormControlLabel
            key={amenity}
            control={<Checkbox />}
            label={translate(`rooms.fields.${amenity}`)}
            checked={field.value.includes(amenity)}
            onChange={(event, isChecked) => handleChange(amenity, isChecked)}
          />
        ))}
      </FormGroup>
    </FormControl>
  );
}
