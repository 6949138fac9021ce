import { CONTENT_KINDS } from '@botam/domain';
import { Resource, useTranslate } from 'react-admin';
import NavigationLink from '../components/NavigationLink.jsx';
import CreatePage from './editor/CreatePage.jsx';
import EditPage from './editor/EditPage.jsx';
import { KIND_ICONS } from './kindIcons.js';
import ListPage from './list/ListPage.jsx';
import RuleSetCreatePage from './ruleSets/RuleSetCreatePage.jsx';

const KINDS = Object.keys(CONTENT_KINDS);

export const contentResources = KINDS.map((kind) => (
  <Resource
    key={kind}
    name={kind}
    list={<ListPage key={kind} />}
    edit={EditPage}
    create={kind === 'rule-sets' ? RuleSetCreatePage : CreatePage}
  />
));

export function ContentNavigationLinks() {
  const translate = useTranslate();

  return KINDS.map((kind) => (
    <NavigationLink key={kind} to={`/${kind}`} icon={KIND_ICONS[kind]} label={translate(`resources.${kind}.name`)} />
  ));
}
