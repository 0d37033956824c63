import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NavRow } from '@/components/nav-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import type { IconName } from '@/components/ui/icon';
import { useLocale } from '@/locales';

function Row({
  href,
  ...row
}: {
  href: string;
  icon: IconName;
  title: string;
  fill?: 'selected';
}): ReactElement {
  return <NavRow {...row} onPress={() => router.push(href)} />;
}

export function MoreScreen(): ReactElement {
  const t = useLocale();
  const { sections, settings, about } = t.more;
  return (
    <Screen tab title={t.common.tabs.more}>
      <Section>
        <Row href="/search" icon="search" title={t.search.title} fill="selected" />
        <Row href="/favorites" icon="heart" title={t.favorites.title} fill="selected" />
      </Section>
      <Section label={sections.learn}>
        <Row href="/hadith" icon="library" title={t.hadith.title} />
        <Row href="/stories" icon="people" title={t.stories.title} />
        <Row href="/tafsir" icon="reader" title={t.tafsir.library} />
        <Row href="/lectures" icon="mic" title={t.media.lectures} />
        <Row href="/radio" icon="radio" title={t.media.radio} />
      </Section>
      <Section label={sections.prayer}>
        <Row href="/prayer-times" icon="time" title={t.prayer.title} />
        <Row href="/reminders" icon="notifications" title={t.reminders.title} />
      </Section>
      <Section label={sections.app}>
        <Row href="/settings" icon="settings" title={settings.title} />
        <Row href="/storage" icon="download" title={t.storage.title} />
        <Row href="/about" icon="information-circle" title={about.title} />
      </Section>
    </Screen>
  );
}
