import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Grid, IconTile, Section, Text, type IconName } from '@/components';
import { t } from '@/i18n';
import { go } from '@/navigation/go';
import type { Tone } from '@/theme';

const shortcuts = [
  { screen: 'Browse', icon: 'search', tone: 'indigo', title: t('dashboard.browse') },
  { screen: 'ImportWorkers', icon: 'cloud-upload', tone: 'good', title: t('workers.import') },
  { screen: 'Workers', icon: 'people', tone: 'pink', title: t('menu.Workers') },
  { screen: 'BedMap', icon: 'bed', tone: 'brand', title: t('menu.BedMap') },
  { screen: 'Maintenance', icon: 'construct', tone: 'violet', title: t('menu.Maintenance') },
  { screen: 'NewRequest', icon: 'flag', tone: 'caution', title: t('maintenance.report') },
] as const satisfies { screen: string; icon: IconName; tone: Tone; title: string }[];

export function Shortcuts(): ReactElement {
  return (
    <Section title={t('dashboard.shortcuts')}>
      <Grid columns={2}>
        {shortcuts.map(({ screen, icon, tone, title }) => (
          <Card
            key={screen}
            tone={tone}
            gap="sm"
            padding="md"
            style={styles.tile}
            onPress={() => go.to(screen)}
          >
            <IconTile solid icon={icon} tone={tone} size={38} />
            <Text variant="label" grow>
              {title}
            </Text>
          </Card>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
});
