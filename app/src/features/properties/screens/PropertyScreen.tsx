import type { ReactElement } from 'react';
import { QueryView, Screen, Shortcut } from '@/components';
import { ComplianceSection } from '@/features/documents/components/ComplianceList';
import { useUser } from '@/hooks';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/params';
import { useProperty } from '../api';
import { OwnerActions, StaffActions } from '../components/PropertyActions';
import { PropertyPhotos } from '../components/PropertyPhotos';
import { PropertySections } from '../components/PropertySections';
import { PropertyStanding } from '../components/PropertyStanding';
import { whereText } from '../components/propertyTexts';

export function PropertyScreen({ route: { params } }: ScreenProps<'Property'>): ReactElement {
  const query = useProperty({ id: params.id });
  const isOwner = useUser().role === 'owner';
  const Actions = isOwner ? OwnerActions : StaffActions;
  const { data } = query;
  return (
    <Screen
      title={data?.name ?? t('properties.unit')}
      subtitle={data && whereText(data)}
      onRefresh={query.refetch}
      footer={data && !(isOwner && data.status === 'review') && <Actions property={data} />}
    >
      <QueryView query={query}>
        {(property) => (
          <>
            <PropertyStanding property={property} />
            {property.openRequests > 0 && (
              <Shortcut
                icon="construct"
                tone="caution"
                title={t('properties.openRequestCount', { count: property.openRequests })}
                onPress={() =>
                  go.to('Maintenance', { propertyId: property.id, status: 'unresolved' })
                }
              />
            )}
            <PropertyPhotos property={property} />
            <PropertySections property={property} />
            {!isOwner && <ComplianceSection propertyId={property.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
