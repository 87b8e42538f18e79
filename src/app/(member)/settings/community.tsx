export default function EmptyRoute(): null {
  return null;
}
