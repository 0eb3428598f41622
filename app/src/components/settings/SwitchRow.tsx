import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { overPicture, useColors } from '../../theme';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface Props extends Pick<
  SettingsRowProps,
  'title' | 'icon' | 'description' | 'problem' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

// react-native-web draws a small switch, whose thumb turns green when on.
const inBrowser = Platform.OS === 'web' && {
  activeThumbColor: overPicture.text,
  style: { width: 46, height: 26 },
};

export function SwitchRow({ value, onChange, disabled, ...row }: Props): ReactElement {
  const colors = useColors();
  return (
    <SettingsRow
      {...row}
      trailing={
        <Switch
          // The phone's Switch does not read aria-label.
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
          thumbColor={overPicture.text}
          {...inBrowser}
        />
      }
    />
  );
}
