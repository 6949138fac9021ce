import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useCore } from '../../context/CoreContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { watchNotices } from '../../services/noticeWatch.js';

export default function NoticeWatcher() {
  const core = useCore();
  const account = useAccount();
  useEffect(() => watchNotices(core, account, Platform.OS), [core, account]);
  return null;
}
