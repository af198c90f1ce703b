import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect(): void;
}

interface OptionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'onClose'
> {
  options: SheetOption[];
}

/** A menu of actions, or a choice of one value. `onSelect` runs after the sheet has closed. */
export function OptionSheet({
  options,
  ...sheetProps
}: OptionSheetProps): ReactElement {
  const selectedOption = useRef<SheetOption | null>(null);

  function runSelectedOption(): void {
    selectedOption.current?.onSelect();
    selectedOption.current = null;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedOption}>
      <View>
        {options.map((option, index) => (
          <ListRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isDestructive={option.isDestructive}
            trailingIcon={option.isSelected ? 'checkmark-circle' : null}
            hasDivider={index < options.length - 1}
            onPress={() => {
              selectedOption.current = option;
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
