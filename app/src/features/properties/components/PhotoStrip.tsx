import type { Id } from '@housing/domain';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ApiImage } from '@/components';
import { t } from '@/i18n';
import { radius, space } from '@/theme';
import { photoPath } from './propertyTexts';

interface PhotoStripProps {
  photoIds: Id[];
  /** A control for a photo's top corner. */
  renderCorner?: (id: Id, label: string) => ReactNode;
}

export function PhotoStrip({ photoIds, renderCorner }: PhotoStripProps): ReactElement | null {
  if (photoIds.length === 0) return null;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.strip}>
      {photoIds.map((id, index) => {
        const label = t('properties.photo', { number: index + 1 });
        return (
          <View key={id} style={styles.frame}>
            <ApiImage path={photoPath(id)} label={label} style={styles.photo} />
            <View style={styles.corner}>{renderCorner?.(id, label)}</View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, flexGrow: 1 },
  frame: { width: 272, flexGrow: 1 },
  photo: { height: 180, borderRadius: radius.card },
  corner: { position: 'absolute', top: space.sm, end: space.sm },
});
