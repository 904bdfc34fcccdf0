import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { boxLook } from './Input';

interface PickerButtonProps {
  label: string;
  /** What is chosen, in words. */
  text: string | undefined;
  icon?: IconName;
  isWrong?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a chooser. */
export function PickerButton({
  label,
  text,
  icon = 'chevron-down',
  isWrong,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Tappable label={text ? `${label}: ${text}` : label} onPress={onPress} style={boxLook(isWrong)}>
      <Text ink={text ? 'main' : 'third'} lines={1} grow>
        {text ?? t('common.choose')}
      </Text>
      <Icon name={icon} size={18} ink="third" />
    </Tappable>
  );
}
