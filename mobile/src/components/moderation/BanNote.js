export default function BanNote() {
  return null;
}
