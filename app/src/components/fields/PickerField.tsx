import { searchForm } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import type { Option } from '../Chips';
import { EmptyState } from '../Feedback';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { List } from '../List';
import { ListCard } from '../ListCard';
import { SearchStrip } from '../SearchStrip';
import { Sheet } from '../sheets/Sheet';
import { Field, useField, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

const MOST_WITHOUT_SEARCH = 8;

interface PickerProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OptionSheet<Value>(props: PickerProps<Value> & { onClose: () => void }): ReactElement {
  const { label, options, value, onChange, onClose } = props;
  const [search, setSearch] = useState('');
  const wanted = searchForm(search);
  const matches = options.filter((option) =>
    searchForm(`${option.label} ${option.hint ?? ''}`).includes(wanted),
  );
  const renderOption = (option: Option<Value>): ReactElement => (
    <ListCard
      key={options.length > MOST_WITHOUT_SEARCH ? undefined : String(option.value)}
      title={option.label}
      subtitle={option.hint}
      icon={option.icon}
      checked={option.value === value}
      trailing={option.value === value && <Icon name="checkmark-circle" ink="brand" />}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );
  const nothing = matches.length === 0 && (
    <EmptyState icon="search" title={t('common.noMatches')} />
  );
  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={label} onClose={onClose}>
        <Column gap="sm">{nothing || options.map(renderOption)}</Column>
      </Sheet>
    );
  }
  return (
    <Sheet
      list
      title={label}
      onClose={onClose}
      toolbar={<SearchStrip placeholder={t('common.search')} value={search} onChange={setSearch} />}
    >
      <List
        items={matches}
        source={wanted}
        keyOf={(option) => String(option.value)}
        renderItem={renderOption}
        footer={nothing}
      />
    </Sheet>
  );
}

/** One choice among many, in a sheet that can be searched. */
export function Picker<Value>({
  isWrong,
  ...picker
}: PickerProps<Value> & { isWrong?: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = picker.options.find((option) => option.value === picker.value);
  return (
    <>
      <PickerButton
        label={picker.label}
        text={chosen?.label}
        isWrong={isWrong}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface PickerFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Option<Value>[];
  onChosen?: (value: Value) => void;
}

export function PickerField<Values extends FieldValues, Value>({
  form,
  name,
  options,
  onChosen,
  ...captions
}: PickerFieldProps<Values, Value>): ReactElement {
  const field = useField<Value, Values>(form, name, onChosen);
  return (
    <Field {...captions} error={field.error}>
      <Picker
        label={captions.label}
        options={options}
        value={field.value}
        onChange={field.change}
        isWrong={Boolean(field.error)}
      />
    </Field>
  );
}
