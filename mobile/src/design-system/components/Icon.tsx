import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import { useColors } from '../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '../tokens/typography';

const GLYPH_NAMES = {
  add: 'add',
  archive: 'inventory-2',
  article: 'article',
  backup: 'save-alt',
  calculator: 'calculate',
  chart: 'scatter-plot',
  check: 'check',
  clock: 'schedule',
  close: 'close',
  delete: 'delete-outline',
  edit: 'edit',
  education: 'menu-book',
  enzyme: 'medication',
  error: 'error-outline',
  estimate: 'auto-awesome',
  expand: 'expand-more',
  externalLink: 'open-in-new',
  forward: 'chevron-right',
  info: 'info-outline',
  lock: 'lock-outline',
  meal: 'restaurant',
  question: 'question-mark',
  remove: 'remove',
  repeat: 'replay',
  restore: 'settings-backup-restore',
  search: 'search',
  selected: 'check-circle',
  settings: 'settings',
  unselected: 'radio-button-unchecked',
} as const;

export type IconName = keyof typeof GLYPH_NAMES;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon is decorative: the control that contains it carries the accessible name. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialIcons
      name={GLYPH_NAMES[name]}
      size={size}
      color={color ?? colors.secondaryText}
      allowFontScaling
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      aria-hidden
    />
  );
}
