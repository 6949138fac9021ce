import { Tab, Tabs } from '@mui/material';

export default function FilterTabs({ label, values, value, getLabel, onChange }) {
  return (
    <Tabs
      aria-label={label}
      variant="scrollable"
      value={value}
      onChange={(event, selected) => onChange(selected)}
      sx={{ borderBottom: 1, borderColor: 'divider' }}
    >
      {values.map((tabValue) => (
        <Tab key={tabValue} value={tabValue} label={getLabel(tabValue)} />
      ))}
    </Tabs>
  );
}
