import { MAX_REQUEST_PHOTOS } from '@housing/domain';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, ErrorStrip, Field, Grid, IconButton, Note, Row } from '@/components';
import { t } from '@/i18n';
import type { PickedFile } from '@/services/fileTypes';
import { pickPhotos, type PhotoSource } from '@/services/pickPhotos';
import { radius, space } from '@/theme';

interface PhotoSlotsProps {
  photos: PickedFile[];
  onChange: (photos: PickedFile[]) => void;
}

const sources = [
  { source: 'camera', icon: 'camera-outline', label: t('newRequest.takePhoto') },
  { source: 'library', icon: 'images-outline', label: t('newRequest.choosePhotos') },
] as const;

export function PhotoSlots({ photos, onChange }: PhotoSlotsProps): ReactElement {
  const [problem, setProblem] = useState<'denied' | 'unreadable'>();
  const [busyWith, setBusyWith] = useState<PhotoSource>();
  const room = MAX_REQUEST_PHOTOS - photos.length;

  async function add(source: PhotoSource): Promise<void> {
    setProblem(undefined);
    const picked = await pickPhotos(source, room, () => setBusyWith(source)).catch(
      () => 'unreadable' as const,
    );
    setBusyWith(undefined);
    if (typeof picked === 'string') setProblem(picked);
    else onChange([...photos, ...picked]);
  }

  return (
    <Field label={t('maintenance.photos')} optional>
      <Grid columns={MAX_REQUEST_PHOTOS}>
        {photos.map((photo, index) => (
          <View key={photo.uri}>
            <Image
              source={photo.uri}
              accessibilityLabel={t('maintenance.photo', { number: index + 1 })}
              style={styles.photo}
            />
            <View style={styles.remove}>
              <IconButton
                round
                icon="close"
                kind="secondary"
                label={t('newRequest.removePhoto', { number: index + 1 })}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          </View>
        ))}
      </Grid>
      {room > 0 && (
        <Row>
          {sources.map(({ source, ...look }) => (
            <Button
              {...look}
              key={source}
              grow
              small
              kind="secondary"
              busy={busyWith === source}
              disabled={Boolean(busyWith)}
              onPress={() => add(source)}
            />
          ))}
        </Row>
      )}
      {problem === 'denied' && (
        <Note
          tone="caution"
          message={t('newRequest.cameraDenied')}
          action={{ label: t('newRequest.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {problem === 'unreadable' && <ErrorStrip message={t('newRequest.photoUnreadable')} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radius.card },
  remove: { position: 'absolute', top: space.xs, end: space.xs },
});
