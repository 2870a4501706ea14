export function ProfileSwitcherSheet(_props: {
  isOpen: boolean;
  onClose(): void;
}) {
  return null;
}
