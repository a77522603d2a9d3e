import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconDefinition } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface ChoiceRowProps<Value> {
  label: string;
  icon: IconDefinition;
  value: Value;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A settings row that shows its value and opens a sheet of the options. */
export function ChoiceRow<Value extends string | null>({
  label,
  icon,
  value,
  options,
  getOptionLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        value={getOptionLabel(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)} isEdgeToEdge>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <ListRow
              key={String(option)}
              label={getOptionLabel(option)}
              isSelected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
