import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { IconButton } from './Button';
import { Input } from './fields/Input';
import { Icon } from './Icon';
import { Row } from './Layout';

const TYPING_PAUSE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchStripProps {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  /** Called after a pause in typing. */
  onChange: (text: string) => void;
  filterCount?: number;
  onFilter?: () => void;
}

export function SearchStrip(props: SearchStripProps): ReactElement {
  const { placeholder, value, onChange, filterCount = 0, onFilter } = props;
  const [typed, setTyped] = useState<string | null>(null);
  const settle = (text: string): void => {
    setTyped(null);
    onChange(text);
  };
  const onPause = useEffectEvent(settle);
  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(() => onPause(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const text = typed ?? value;
  return (
    <Row>
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
        returnKeyType="search"
        autoCorrect={false}
        boxStyle={styles.box}
        before={<Icon name="search" size={18} ink="third" />}
        after={
          text !== '' && (
            <IconButton
              kind="text"
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => settle('')}
            />
          )
        }
      />
      {onFilter && (
        <IconButton
          icon="options-outline"
          kind={filterCount > 0 ? 'primary' : 'tonal'}
          label={t('common.filters')}
          count={filterCount}
          onPress={onFilter}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, minHeight: 46, paddingEnd: 0 } });
