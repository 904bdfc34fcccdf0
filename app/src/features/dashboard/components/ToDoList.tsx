import type { Dashboard } from '@housing/domain';
import type { ComponentProps, ReactElement } from 'react';
import { ActionRow, Card, Note, Rows, Section } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';

type ToDo = ComponentProps<typeof ActionRow>;

const beds = (count: number): string => t('common.beds', { count });
const workers = (count: number): string => t('common.workers', { count });

function wayToBeds({ freeBeds, heldBeds }: Dashboard): Pick<ToDo, 'hint' | 'onPress'> {
  if (freeBeds > 0) return { hint: t('dashboard.fillHint'), onPress: () => go.to('FillBeds') };
  if (heldBeds > 0)
    return { hint: t('housing.awaitingApproval'), onPress: () => go.to('Bookings') };
  return { hint: t('dashboard.bookHint'), onPress: () => go.to('Browse') };
}

/** The most urgent first. */
function toDosOf(dashboard: Dashboard): ToDo[] {
  const { overdueRequests, workersWithoutBed, workersNotArrived, heldBeds } = dashboard;
  // Beds are empty as a matter of course until there is a list of workers.
  const idleContracts = dashboard.workers > 0 ? dashboard.idleContracts : [];
  const lines: (ToDo | false)[] = [
    overdueRequests > 0 && {
      icon: 'alert-circle',
      tone: 'bad',
      title: t('dashboard.overdue', { count: overdueRequests }),
      hint: t('dashboard.overdueHint'),
      onPress: () => go.to('Maintenance', { status: 'overdue' }),
    },
    ...dashboard.endingContracts.map(({ id, propertyName, lastDay, bedCount }): ToDo => ({
      icon: 'calendar',
      tone: 'caution',
      title: t('dashboard.ending', { lastDay }),
      hint: t('dashboard.endingHint', { property: propertyName, beds: beds(bedCount) }),
      onPress: () => go.to('Contract', { id }),
    })),
    dashboard.workers === 0 && {
      icon: 'people',
      title: t('dashboard.step.workers'),
      hint: t('dashboard.addWorkersHint'),
      onPress: () => go.to('ImportWorkers'),
    },
    workersWithoutBed > 0 && {
      icon: 'person-add',
      tone: 'caution',
      title: t('dashboard.withoutBed', { workers: workers(workersWithoutBed) }),
      ...wayToBeds(dashboard),
    },
    workersNotArrived > 0 && {
      icon: 'time',
      title: t('dashboard.notArrived', { workers: workers(workersNotArrived) }),
      hint: t('dashboard.notArrivedHint'),
      onPress: () => go.to('Workers', { status: 'notArrived' }),
    },
    ...idleContracts.map(({ id, propertyName, bedCount, monthlyHalalas }): ToDo => ({
      icon: 'bed',
      tone: 'good',
      title: t('dashboard.idle', { beds: beds(bedCount) }),
      hint: t('dashboard.idleHint', { property: propertyName, cost: monthlyHalalas }),
      onPress: () => go.to('Contract', { id }),
    })),
    heldBeds > 0 && {
      icon: 'hourglass',
      tone: 'info',
      title: t('dashboard.held', { beds: beds(heldBeds) }),
      hint: t('dashboard.heldHint'),
      onPress: () => go.to('Bookings'),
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
