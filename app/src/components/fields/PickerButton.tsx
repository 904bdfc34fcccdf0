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
  const shown = text ?? t('common.choose');
  return (
    <Tappable label={`${label}: ${shown}`} onPress={onPress} style={boxLook(isWrong)}>
      <Text ink={text ? 'main' : 'third'} lines={1} grow>
        {shown}
      </Text>
      <Icon name={icon} size={18} ink="third" />
    </Tappable>
  );
}
