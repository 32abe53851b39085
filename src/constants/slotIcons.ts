export const SLOT_ICONS = {
  am: 'sunny-outline',
  pm: 'moon-outline',
  both: 'repeat-outline',
  unsorted: 'file-tray-outline',
} as const;
