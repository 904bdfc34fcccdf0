import {
  isEditable,
  isPublished,
  licenceState,
  percentOf,
  type Day,
  type Property,
  type PropertyRow,
  type PropertyStatus,
} from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Fact, Figures, ListCard, Note, Row, StatusPill, type PillProps } from '@/components';
import { useToday } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Tone } from '@/theme';
import { whereText } from './propertyTexts';

const STATUS_TONES: Record<PropertyStatus, Tone> = {
  draft: 'neutral',
  review: 'caution',
  live: 'good',
  rejected: 'bad',
  suspended: 'bad',
};

function statusPill({ status }: PropertyRow): PillProps {
  return { label: t(`properties.status.${status}`), tone: STATUS_TONES[status] };
}

function occupancyText({ occupiedBeds, bookedBeds }: PropertyRow): string {
  return `${percentOf(occupiedBeds, bookedBeds)}%`;
}

function licenceWarning(
  { licenceExpiry: day }: PropertyRow,
  today: Day,
): { text: string; tone: Tone } | undefined {
  const state = licenceState(day, today);
  if (state === 'valid') return undefined;
  return {
    text: t(`properties.licence.${state}`, { day }),
    tone: state === 'expired' ? 'bad' : 'caution',
  };
}

export function PropertyCard({ property }: { property: PropertyRow }): ReactElement {
  const { id, bookedBeds, bedCount, openRequests } = property;
  const warning = licenceWarning(property, useToday());
  const isLet = isPublished(property.status);
  const beds = t('common.beds', { count: bedCount });
  return (
    <ListCard
      icon="business"
      title={property.name}
      subtitle={whereText(property)}
      pill={statusPill(property)}
      needsAction={isEditable(property.status) || (Boolean(warning) && !property.renewalNo)}
      facts={[
        {
          icon: 'bed-outline',
          text: isLet ? t('properties.bedsLet', { booked: format.number(bookedBeds), beds }) : beds,
        },
        isLet && {
          icon: 'pulse',
          text: t('properties.occupancyOf', { percent: occupancyText(property) }),
        },
        openRequests > 0 && {
          icon: 'construct-outline',
          text: t('properties.openRequestCount', { count: openRequests }),
        },
        warning && { icon: 'warning-outline', text: warning.text, ink: warning.tone },
        property.renewalNo !== null && {
          icon: 'time-outline',
          text: t('properties.renewalWaiting'),
        },
      ]}
      onPress={() => go.to('Property', { id })}
    />
  );
}

/** Where a property stands, and what is in its way. */
export function PropertyStanding({ property }: { property: Property }): ReactElement {
  const { status, rejectReason, renewalNo, renewalExpiry } = property;
  const warning = licenceWarning(property, useToday());
  return (
    <>
      <Card>
        <Row justify="space-between">
          <StatusPill {...statusPill(property)} />
          <Fact icon="bed-outline" text={t('common.beds', { count: property.bedCount })} />
        </Row>
        {isPublished(status) && (
          <Figures
            figures={[
              { label: t('properties.bedsLetLabel'), value: property.bookedBeds },
              { label: t('properties.freeBeds'), value: property.freeBeds },
              { label: t('properties.occupancy'), value: occupancyText(property), ink: 'brand' },
            ]}
          />
        )}
      </Card>
      {status === 'draft' && <Note message={t('properties.draftHint')} />}
      {rejectReason && (
        <Note
          tone="bad"
          title={t(
            status === 'rejected'
              ? 'properties.rejectedBecause'
              : 'properties.renewalRejectedBecause',
          )}
          message={rejectReason}
        />
      )}
      {warning && (
        <Note
          tone={warning.tone}
          icon="warning"
          title={warning.text}
          message={t(`properties.licenceHint.${isPublished(status) ? status : 'unpublished'}`)}
        />
      )}
      {renewalNo && renewalExpiry && (
        <Note
          title={t('properties.renewalWaiting')}
          message={t('properties.renewalDetails', { number: renewalNo, day: renewalExpiry })}
        />
      )}
    </>
  );
}
