import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { AffordabilityStatus } from '../domain';
import { Chip } from '../ui/Chip';
import { STATUS_LABELS } from './labels';

export const STATUS_TONES = {
  AFFORDABLE: 'success',
  NOT_AFFORDABLE: 'danger',
  NOT_ELIGIBLE: 'warning',
} as const;
const STATUS_GLYPHS = { AFFORDABLE: CircleCheck, NOT_AFFORDABLE: CircleAlert, NOT_ELIGIBLE: Ban };

interface StatusChipProps {
  status: AffordabilityStatus;
  isOnSummary?: boolean;
  maxFontSizeMultiplier?: number;
}

export function StatusChip({ status, isOnSummary = false, maxFontSizeMultiplier }: StatusChipProps) {
  const tone = STATUS_TONES[status];
  return (
    <Chip
      size="label"
      label={STATUS_LABELS[status]}
      glyph={STATUS_GLYPHS[status]}
      tone={isOnSummary ? `summary-${tone}` : tone}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  );
}
