import { isolateCode, type Deletion } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, ListCard, Note, PagedList, Row, Screen } from '@/components';
import { useToday } from '@/hooks';
import { t } from '@/i18n';
import { showToast } from '@/services/toast';
import { useCompleteDeletion, useDeletions } from '../api';
import { SuccessorSheet } from '../components/SuccessorSheet';

/** Someone who never chose a role has given no name. */
function nameOf({ id, name }: Deletion): string {
  return name || isolateCode(`#${id}`);
}

export function DeletionsScreen(): ReactElement {
  const today = useToday();
  const complete = useCompleteDeletion();
  const [toErase, setToErase] = useState<Deletion>();
  const [toSucceed, setToSucceed] = useState<Deletion>();
  return (
    <Screen list title={t('menu.Deletions')}>
      <PagedList
        query={useDeletions()}
        empty={{ icon: 'trash-outline', title: t('deletion.none'), hint: t('deletion.noneHint') }}
        renderItem={(deletion) => (
          <ListCard
            icon="person"
            title={nameOf(deletion)}
            subtitle={t(`accounts.role.${deletion.role}`)}
            facts={[
              deletion.companyName !== null && {
                icon: 'briefcase-outline',
                text: deletion.companyName,
              },
            ]}
            pill={{
              tone: deletion.dueOn <= today ? 'bad' : 'neutral',
              label: t('deletion.due', { dueOn: deletion.dueOn }),
            }}
            needsAction={deletion.needsSuccessor}
          >
            <Row gap="sm">
              {deletion.needsSuccessor && (
                <Button
                  small
                  grow
                  label={t('deletion.nameSuccessor')}
                  onPress={() => setToSucceed(deletion)}
                />
              )}
              <Button
                small
                grow
                kind="dangerOutline"
                label={t('deletion.complete')}
                onPress={() => setToErase(deletion)}
              />
            </Row>
          </ListCard>
        )}
      />
      {toSucceed && <SuccessorSheet deletion={toSucceed} onClose={() => setToSucceed(undefined)} />}
      {toErase && (
        <ConfirmSheet
          danger
          title={t('deletion.completeFor', { name: nameOf(toErase) })}
          message={t('deletion.completeMessage')}
          confirmLabel={t('deletion.complete')}
          onConfirm={() => complete.send({ id: toErase.id })}
          onClose={() => setToErase(undefined)}
          onDone={() => showToast(t('deletion.completed'))}
        >
          {toErase.needsSuccessor && (
            <Note tone="caution" icon="warning" message={t('deletion.noSuccessor')} />
          )}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
