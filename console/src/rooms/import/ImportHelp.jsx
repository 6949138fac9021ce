import { buildImportTemplate } from '@botam/domain/roomImport/index.js';
import DownloadIcon from '@mui/icons-material/DownloadRounded';
import ExternalLinkIcon from '@mui/icons-material/OpenInNewRounded';
import { Button, Stack, Typography } from '@mui/material';
import { downloadCSV, useLocaleState, useTranslate } from 'react-admin';
import Columns from '../components/Columns.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import Section from '../components/Section.jsx';

const OVERPASS_QUERY = `[out:json][timeout:120];
area["ISO3166-1"="KZ"][admin_level=2]->.country;
(
  nwr["changing_table"="yes"](area.country);
  nwr["baby_feeding"~"^(room|yes)$"](area.country);
);
out center;`;
const OVERPASS_URL = `https://overpass-turbo.eu/?Q=${encodeURIComponent(OVERPASS_QUERY)}`;

function Instructions({ source, children }) {
  const translate = useTranslate();

  return (
    <Section title={translate(`roomImport.${source}.title`)}>
      <Stack component="ol" spacing={1} sx={{ m: 0, pl: 2.5, flexGrow: 1 }}>
        {['step1', 'step2', 'step3'].map((step) => (
          <Typography key={step} component="li">
            {translate(`roomImport.${source}.${step}`)}
          </Typography>
        ))}
      </Stack>
      <SecondaryText>{translate(`roomImport.${source}.note`)}</SecondaryText>
      <div>{children}</div>
    </Section>
  );
}

export default function ImportHelp() {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const handleDownload = () => downloadCSV(buildImportTemplate(language), `botam-rooms-${language}`);

  return (
    <Columns alignItems="stretch">
      <Instructions source="csv">
        <Button variant="outlined" startIcon={<DownloadIcon />} onClick={handleDownload}>
          {translate('roomImport.csv.action')}
        </Button>
      </Instructions>
      <Instructions source="osm">
        <Button
          variant="outlined"
          startIcon={<ExternalLinkIcon />}
          href={OVERPASS_URL}
          target="_blank"
          rel="noreferrer"
        >
          {translate('roomImport.osm.action')}
        </Button>
      </Instructions>
    </Columns>
  );
}
