import type { ReactElement, ReactNode } from 'react';
import { t } from '@/i18n';
import { Button, IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SelectionBarProps {
  count: number;
  onClear: () => void;
  onSelectAll?: () => void;
  isSelectingAll?: boolean;
  /** The bulk actions: buttons with `grow`. */
  children: ReactNode;
}

/** Goes in a screen's footer while rows are ticked. */
export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { count, onClear, onSelectAll, isSelectingAll, children } = props;
  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="close"
          kind="secondary"
          label={t('common.clearSelection')}
          onPress={onClear}
          round
        />
        <Text variant="strong" aria-live="polite" grow>
          {t('common.selected', { count })}
        </Text>
        {onSelectAll && (
          <Button
            kind="text"
            small
            label={t('common.selectAll')}
            busy={isSelectingAll}
            onPress={onSelectAll}
          />
        )}
      </Row>
      <Row align="flex-start">{children}</Row>
    </Column>
  );
}
