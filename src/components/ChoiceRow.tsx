import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { OptionListProps } from './OptionList';
import { OptionSheet } from './OptionSheet';

interface ChoiceRowProps<Value> extends OptionListProps<Value> {
  title: string;
  icon: IconName;
}

/** A settings row that shows the chosen option, and opens the others in a sheet. */
export function ChoiceRow<Value extends string | null>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const chosenOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={chosenOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
