import AppText from '../AppText.js';

/** A title that scrolls with the page. Editors' titles can be too long for the fixed header. */
export default function PageTitle({ title, summary }) {
  return (
    <>
      <AppText variant="heading" level={1}>
        {title}
      </AppText>
      {summary && <AppText tone="muted">{summary}</AppText>}
    </>
  );
}
