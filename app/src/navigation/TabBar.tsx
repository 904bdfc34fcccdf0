import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid, Icon, IconTile, Sheet, Tappable, Text, type IconName } from '@/components';
import { t } from '@/i18n';
import { centredColumn, colors, radius, shadows, space } from '@/theme';
import { menuIcons, type Menu, type MenuName } from './menus';

type TabName = MenuName | 'More';

interface TabProps {
  name: TabName;
  isActive: boolean;
  onOpen: (name: TabName) => void;
}

const Tab = memo(function Tab({ name, isActive, onOpen }: TabProps): ReactElement {
  const label = t(`menu.${name}`);
  const icon = name === 'More' ? 'grid' : menuIcons[name];
  const ink = isActive ? 'brand' : 'third';
  return (
    <Tappable
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <Icon name={isActive ? icon : (`${icon}-outline` as IconName)} size={22} ink={ink} />
      <Text variant="tag" ink={ink} lines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Tappable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
  menu,
}: BottomTabBarProps & { menu: Menu }): ReactElement {
  const [isMoreOpen, setIsMoreOpen] = useState(false);
  useEffect(() => setIsMoreOpen(false), [state.index]);
  const open = useCallback(
    (name: TabName): void => {
      setIsMoreOpen(name === 'More');
      if (name !== 'More') navigation.navigate(name);
    },
    [navigation],
  );
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {menu.tabs.map((name) => (
          <Tab
            key={name}
            name={name}
            isActive={state.routes[state.index]?.name === name}
            onOpen={open}
          />
        ))}
        {menu.more.length > 0 && <Tab name="More" isActive={isMoreOpen} onOpen={open} />}
      </View>
      <Sheet open={isMoreOpen} title={t('menu.More')} onClose={() => setIsMoreOpen(false)}>
        <Grid columns={4} gap="xs">
          {menu.more.map((name) => (
            <Tappable key={name} onPress={() => open(name)} style={styles.entry}>
              <IconTile icon={menuIcons[name]} size={52} round />
              <Text variant="tag" align="center">
                {t(`menu.${name}`)}
              </Text>
            </Tappable>
          ))}
        </Grid>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.upward,
    backgroundColor: colors.card,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  tabs: { ...centredColumn, flexDirection: 'row', paddingHorizontal: space.xs },
  // A long name takes more of the bar than a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  entry: { alignItems: 'center', gap: space.sm, paddingBottom: space.md },
});
