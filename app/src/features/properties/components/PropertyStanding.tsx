import {
  licenceState,
  percentOf,
  type Day,
  type Property,
  type PropertyRow,
  type PropertyStatus,
} from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Figures, ListCard, Note, Row, StatusPill, type PillProps } from '@/components';
import { useToday } from '@/hooks';
import { t } from '@/i18n';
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
  const beds = t('common.beds', { count: bedCount });
  return (
    <ListCard
      icon="business"
      title={property.name}
      subtitle={whereText(property)}
      pill={statusPill(property)}
      needsAction={Boolean(warning)}
      facts={[
        { icon: 'bed-outline', text: t('properties.bedsLet', { booked: bookedBeds, beds }) },
        bookedBeds > 0 && {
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
        <Row>
          <StatusPill {...statusPill(property)} />
        </Row>
        <Figures
          figures={[
            { label: t('properties.beds'), value: property.bedCount },
            { label: t('properties.bedsLetLabel'), value: property.bookedBeds },
            { label: t('properties.occupancy'), value: occupancyText(property), ink: 'brand' },
          ]}
        />
      </Card>
      {status === 'draft' && <Note message={t('properties.draftHint')} />}
      {rejectReason && (
        <Note tone="bad" title={t('properties.rejectedBecause')} message={rejectReason} />
      )}
      {warning && <Note tone={warning.tone} icon="warning" message={warning.text} />}
      {status === 'suspended' && <Note tone="caution" message={t('properties.suspendedHint')} />}
      {renewalNo && renewalExpiry && (
        <Note
          title={t('properties.renewalWaiting')}
          message={t('properties.renewalDetails', { number: renewalNo, day: renewalExpiry })}
        />
      )}
    </>
  );
}
