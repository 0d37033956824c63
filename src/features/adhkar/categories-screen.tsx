import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Loaded, useLoaded } from '@/components/loaded';
import { NavRow } from '@/components/nav-row';
import { ListScreen } from '@/components/screen';
import { SectionLabel } from '@/components/section';
import { ChipRow } from '@/components/ui/chip-row';
import { SearchField } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { filterCategories } from './filter';
import { categoryHref, loadCategories, type Category } from './queries';

const GROUP_ICONS: Record<string, IconName> = {
  daily: 'time-outline',
  prayer: 'body-outline',
  home: 'home-outline',
  clothing: 'shirt-outline',
  food: 'restaurant-outline',
  travel: 'airplane-outline',
  hardship: 'shield-outline',
  illness: 'medkit-outline',
  weather: 'rainy-outline',
  social: 'people-outline',
  quran: 'book-outline',
  prophets: 'star-outline',
  forgiveness: 'leaf-outline',
  salawat: 'heart-outline',
};

const CATEGORY_ICONS: Record<string, IconName> = {
  morning: 'sunny-outline',
  evening: 'moon-outline',
  sleep: 'bed-outline',
  waking: 'alarm-outline',
};

function CategoryRow({ category, opensGroup }: { category: Category; opensGroup: boolean }): ReactElement {
  const t = useLocale();
  const { slug, title, group, groupTitle, size } = category;
  return (
    <>
      {opensGroup && (
        <View style={styles.group}>
          <SectionLabel>{groupTitle[t.language]}</SectionLabel>
        </View>
      )}
      <NavRow
        testID={`adhkar-category-${slug}`}
        icon={CATEGORY_ICONS[slug] ?? GROUP_ICONS[group]}
        title={title[t.language]}
        detail={t.adhkar.size(size)}
        onPress={() => router.push(categoryHref(slug))}
      />
    </>
  );
}

export function CategoriesScreen(): ReactElement {
  const t = useLocale();
  const loaded = useLoaded(loadCategories);
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState<string | null>(null);
  const all = loaded.data ?? [];
  const words = typed.trim();
  const shown = words ? filterCategories(all, words) : all.filter((row) => !group || row.group === group);
  const groups = all
    .filter((row, index) => row.group !== all[index - 1]?.group)
    .map((row) => ({ value: row.group, label: row.groupTitle[t.language] }));

  const header = (
    <>
      <SearchField label={t.adhkar.filter} value={typed} onChangeText={setTyped} maxLength={100} />
      {!words && groups.length > 0 && (
        <ChipRow
          label={t.adhkar.groups}
          choices={[{ value: null, label: t.adhkar.allGroups }, ...groups]}
          value={group}
          onChange={setGroup}
        />
      )}
    </>
  );
  const searchText = (): void => router.push(`/search?scope=adhkar&q=${encodeURIComponent(words)}`);
  const empty = (
    <Loaded value={loaded}>
      {() => (
        <EmptyState
          icon="search"
          title={t.common.noMatches}
          hint={t.adhkar.noTitleMatches}
          action={{ label: t.adhkar.searchText, onPress: searchText }}
        />
      )}
    </Loaded>
  );
  return (
    <ListScreen
      tab
      title={t.common.tabs.adhkar}
      header={header}
      list={{
        data: shown,
        keyExtractor: ({ slug }) => slug,
        ListEmptyComponent: empty,
        renderItem: ({ item, index }) => (
          <CategoryRow category={item} opensGroup={item.group !== shown[index - 1]?.group} />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: Space.sm } });
