import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import Steppe from './art/Steppe.js';
import Placeholder from './Placeholder.js';
import Spinner from './Spinner.js';

/** Its children once `query` has data, however old. Until then a spinner, or what went wrong. */
export default function QueryState({ query, children }) {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const { data, error, refetch } = query;
  if (data !== undefined) return children;
  if (!error) return <Spinner />;

  return (
    <Placeholder
      art={Steppe}
      title={t(error.code === 'offline' ? 'common.offlineTitle' : 'common.failedTitle')}
      text={error.code === 'offline' ? t('common.offlineText') : format.error(error)}
      action={
        error.code === 'signed_out'
          ? { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }
          : { label: t('common.retry'), onPress: () => refetch() }
      }
    />
  );
}
