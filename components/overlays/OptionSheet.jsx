// A menu, or with selectedValue a single choice. options is [{ value, label, icon, … }].
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOverlays } from '@/context/OverlayContext';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

export function OptionRow({ isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark" size={22} color="primary" />}
      {...props}
    />
  );
}

function OptionSheet({ title, subtitle, options, selectedValue, onClose }) {
  return (
    <BottomSheet title={title} subtitle={subtitle}>
      <View>
        {options.filter(Boolean).map(({ value, ...rowProps }) => {
          const selectOption = () => onClose(value);
          return selectedValue === undefined ? (
            <ListRow key={value} onPress={selectOption} {...rowProps} />
          ) : (
            <OptionRow
              key={value}
              isSelected={value === selectedValue}
              onPress={selectOption}
              {...rowProps}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

/** The returned function resolves to the chosen value, or undefined. Falsy options are skipped. */
export function useOptionPicker() {
  const { showOverlay } = useOverlays();
  return (props) => showOverlay(OptionSheet, props);
}

/** A null status stands for "any status". */
export function useStatusPicker() {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  return (statuses, selectedValue) =>
    pickOption({
      title: t('fields.status'),
      options: statuses.map((value) => ({ value, label: t(`statuses.${value ?? 'any'}`) })),
      selectedValue,
    });
}
