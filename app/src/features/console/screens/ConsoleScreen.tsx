import { useState, type ReactElement } from 'react';
import { Chip, Row, Screen } from '@/components';
import { useNoticesAction } from '@/features/notices/useNoticesAction';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { queues, type Queue } from '../queues';

interface QueueTabProps {
  queue: Queue;
  chosen: boolean;
  onPress: () => void;
}

function QueueTab({ queue: { label, icon, useCount }, ...chip }: QueueTabProps): ReactElement {
  return <Chip label={label} icon={icon} count={useCount()} {...chip} />;
}

export function ConsoleScreen(): ReactElement {
  const [shown, setShown] = useState(queues[0]);
  return (
    <Screen
      list
      title={t('menu.Console')}
      subtitle={t('contracts.consoleHint')}
      greeting={useUser().name}
      actions={[useNoticesAction()]}
      toolbar={
        <Row wrap role="radiogroup">
          {queues.map((queue) => (
            <QueueTab
              key={queue.label}
              queue={queue}
              chosen={queue === shown}
              onPress={() => setShown(queue)}
            />
          ))}
        </Row>
      }
    >
      <shown.List />
    </Screen>
  );
}
