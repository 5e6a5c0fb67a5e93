import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

/** Offered alike by a swipe, a long press and a screen reader. */
export const PROFILE_ACTIONS = [
  { name: 'rename', label: 'Rename', glyph: Pencil },
  { name: 'duplicate', label: 'Duplicate', glyph: Copy },
  { name: 'delete', label: 'Delete', glyph: Trash2 },
] as const;

export type ProfileActionName = (typeof PROFILE_ACTIONS)[number]['name'];

/** `choose` opens a sheet of `PROFILE_ACTIONS`. */
export type ProfileCommand = ProfileActionName | 'open' | 'choose';
