import { MAX_REQUEST_PHOTOS } from '@housing/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, ErrorStrip, Field, Grid, IconButton, Note, Row } from '@/components';
import { t } from '@/i18n';
import { radius, space } from '@/theme';
import type { Photos } from '../hooks/usePhotos';

const sources = [
  { source: 'camera', icon: 'camera-outline', label: t('newRequest.takePhoto') },
  { source: 'library', icon: 'images-outline', label: t('newRequest.choosePhotos') },
] as const;

export function PhotoSlots({ photos }: { photos: Photos }): ReactElement {
  const { files, resizing, problem, add, remove } = photos;
  return (
    <Field label={t('maintenance.photos')} optional>
      <Grid columns={MAX_REQUEST_PHOTOS}>
        {files.map((photo, index) => (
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
                onPress={() => remove(photo)}
              />
            </View>
          </View>
        ))}
      </Grid>
      {files.length < MAX_REQUEST_PHOTOS && (
        <Row>
          {sources.map(({ source, ...look }) => (
            <Button
              {...look}
              key={source}
              grow
              small
              kind="secondary"
              busy={resizing === source}
              disabled={Boolean(resizing)}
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
