export default function PaymentsRow() {
  return null;
}
