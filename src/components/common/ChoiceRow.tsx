import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

interface ChoiceRowProps<Value> {
  icon?: IconName;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current value, and opens a sheet with the alternatives. */
export function ChoiceRow<Value>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        options={options.map(option => ({
          ...option,
          isSelected: option.value === value,
          onSelect: () => onChange(option.value),
        }))}
      />
    </>
  );
}
