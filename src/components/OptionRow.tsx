import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { getSpaceKeyProps } from './accessibility';
import { ROW_CLASS_NAME, RowContent } from './RowContent';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { selected: 'radio-button-checked', unselected: 'radio-button-unchecked' },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  isMultiple,
  onPress,
}: OptionRowProps): ReactElement {
  const role = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      {...getSpaceKeyProps(onPress)}
      className={clsx(ROW_CLASS_NAME, 'rounded-card', isSelected && !isMultiple && 'bg-tonal')}
    >
      <RowContent
        title={label}
        subtitle={description}
        icon={ICONS[role][isSelected ? 'selected' : 'unselected']}
      />
    </Touchable>
  );
}
