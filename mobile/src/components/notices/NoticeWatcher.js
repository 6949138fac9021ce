export default function NoticeWatcher() {
  return null;
}
