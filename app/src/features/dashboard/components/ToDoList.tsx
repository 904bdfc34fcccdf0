import type { Dashboard } from '@housing/domain';
import type { ComponentProps, ReactElement } from 'react';
import { ActionRow, Card, Note, Rows, Section } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';

type ToDo = ComponentProps<typeof ActionRow>;

const workers = (count: number): string => t('common.workers', { count });

/** The most urgent first. */
function toDosOf(dashboard: Dashboard): ToDo[] {
  const { workersWithoutBed, workersNotArrived } = dashboard;
  const lines: (ToDo | false)[] = [
    dashboard.overdueRequests > 0 && {
      icon: 'alarm',
      tone: 'bad',
      title: t('dashboard.overdue', { count: dashboard.overdueRequests }),
      hint: t('dashboard.overdueHint'),
      onPress: () => go.to('Maintenance', { status: 'overdue' }),
    },
    workersWithoutBed > 0 && {
      icon: 'person-add',
      tone: 'caution',
      title: t('dashboard.withoutBed', { workers: workers(workersWithoutBed) }),
      hint: t('dashboard.fillHint'),
      onPress: () => go.to('FillBeds'),
    },
    workersNotArrived > 0 && {
      icon: 'time',
      title: t('dashboard.notArrived', { workers: workers(workersNotArrived) }),
      hint: t('dashboard.notArrivedHint'),
      onPress: () => go.to('Workers', { status: 'notArrived' }),
    },
  ];
  return lines.filter((line) => line !== false);
}

export function ToDoList({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const toDos = toDosOf(dashboard);
  if (toDos.length === 0) {
    return <Note tone="good" icon="checkmark-circle" message={t('dashboard.allDone')} />;
  }
  return (
    <Section title={t('dashboard.toDo')}>
      <Card rows needsAction>
        <Rows>
          {toDos.map((toDo, index) => (
            <ActionRow key={index} {...toDo} />
          ))}
        </Rows>
      </Card>
    </Section>
  );
}
