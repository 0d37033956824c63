import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen';
import { Group } from '@/components/section';
import { notify } from '@/components/toast';
import { Chip, Segments } from '@/components/ui/chips';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Space } from '@/constants/tokens';
import { useLocale } from '@/locales';

import { AdhanSwitches } from './adhan-settings';
import { DeliveryNotice } from './delivery-notice';
import { setReminder } from './status';
import {
  MESSAGE_HOURS,
  MESSAGE_TYPES,
  ROUTINES,
  useReminderSettings,
  type MessageType,
  type Routine,
} from './store';
import { TimeRow } from './time-row';
import { Upcoming } from './upcoming';

function RoutineRows({ routine }: { routine: Routine }): ReactElement {
  const words = useLocale().reminders;
  const on = useReminderSettings((settings) => settings[`${routine}On`]);
  const { title } = words.routines[routine];
  return (
    <View style={styles.routine}>
      <SwitchRow
        label={title}
        hint={routine === 'friday' ? words.fridayHint : undefined}
        value={on}
        onChange={(next) => setReminder({ [`${routine}On`]: next }, next)}
      />
      {on && <TimeRow label={words.time} title={title} entry={`${routine}Time`} />}
    </View>
  );
}

function MessageSettings(): ReactElement {
  const words = useLocale().reminders;
  const { messageEveryHours, types } = useReminderSettings();
  const toggle = (type: MessageType): void => {
    const next = MESSAGE_TYPES.filter((each) => types.includes(each) !== (each === type));
    if (next.length === 0) notify(words.keepOneType);
    else useReminderSettings.update({ types: next });
  };
  return (
    <Group label={words.channels.messages}>
      <Text variant="small" color="muted">
        {words.messagesHint}
      </Text>
      <Segments
        label={words.frequency}
        choices={MESSAGE_HOURS.map((value) => ({ value, label: words.every(value) }))}
        value={messageEveryHours}
        onChange={(hours) => setReminder({ messageEveryHours: hours }, hours > 0)}
      />
      {messageEveryHours > 0 && (
        <>
          <TimeRow label={words.from} title={words.from} entry="activeFrom" />
          <TimeRow label={words.until} title={words.until} entry="activeTo" />
          <View role="group" aria-label={words.content} style={styles.types}>
            {MESSAGE_TYPES.map((type) => (
              <Chip
                key={type}
                role="checkbox"
                label={words.types[type]}
                active={types.includes(type)}
                onPress={() => toggle(type)}
              />
            ))}
          </View>
        </>
      )}
    </Group>
  );
}

export function RemindersScreen(): ReactElement {
  const words = useLocale().reminders;
  return (
    // At the foot, the notice is in view from every switch and moves none of them.
    <Screen settings title={words.title} footer={<DeliveryNotice />}>
      <Group label={words.channels.reminders}>
        {ROUTINES.map((routine) => (
          <RoutineRows key={routine} routine={routine} />
        ))}
      </Group>
      <AdhanSwitches />
      <MessageSettings />
      <Upcoming />
    </Screen>
  );
}

const styles = StyleSheet.create({
  routine: { gap: Space.sm },
  types: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
});
