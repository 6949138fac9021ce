export default function NextVisitRow() {
  return null;
}
