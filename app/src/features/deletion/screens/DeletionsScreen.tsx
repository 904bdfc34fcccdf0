import type { Deletion } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, ListCard, PagedList, Row, Screen } from '@/components';
import { useToday } from '@/hooks';
import { t } from '@/i18n';
import { useCompleteDeletion, useDeletions } from '../api';
import { SuccessorSheet } from '../components/SuccessorSheet';

export function DeletionsScreen(): ReactElement {
  const today = useToday();
  const complete = useCompleteDeletion();
  const [toErase, setToErase] = useState<Deletion>();
  const [toSucceed, setToSucceed] = useState<Deletion>();
  return (
    <Screen list title={t('menu.Deletions')}>
      <PagedList
        query={useDeletions()}
        empty={{ icon: 'trash-outline', title: t('deletion.none') }}
        renderItem={(deletion) => (
          <ListCard
            icon="person"
            title={deletion.name || t(`accounts.role.${deletion.role}`)}
            subtitle={deletion.companyName ?? t(`accounts.role.${deletion.role}`)}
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
          title={t('deletion.complete')}
          message={t('deletion.completeMessage')}
          confirmLabel={t('deletion.complete')}
          onConfirm={() => complete.send({ id: toErase.id })}
          onClose={() => setToErase(undefined)}
        />
      )}
    </Screen>
  );
}
