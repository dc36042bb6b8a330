export default function SessionActions() {
  return null;
}
