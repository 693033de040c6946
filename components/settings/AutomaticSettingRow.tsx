import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/RadioRow';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { createTimetable, type Timetable } from '@/lib/domain/prayer/timetable';
import type { Settings } from '@/lib/domain/settings/settings';
import { useAppSelector, useSetting } from '@/lib/hooks/use-store';
import { useTimetable } from '@/lib/hooks/use-timetable';
import { selectTimetableInput } from '@/lib/store/timetable';

type AutomaticKey = 'method' | 'asrSchool' | 'hijriOffset' | 'precautionMin';

interface Option<Key extends AutomaticKey> {
  value: Settings[Key];
  label: string;
}

interface OptionListProps<Key extends AutomaticKey> {
  settingKey: Key;
  options: Option<Key>[];
  describeEffect: (timetable: Timetable) => string;
}

/** Each option shows the times or the date that it would give. */
function OptionList<Key extends AutomaticKey>({ settingKey, options, describeEffect }: OptionListProps<Key>) {
  const [storedValue, setStoredValue] = useSetting(settingKey);
  const input = useAppSelector(selectTimetableInput);
  return (
    <ListGroup>
      {options.map(({ value, label }) => (
        <RadioRow
          key={label}
          title={label}
          description={describeEffect(
            createTimetable({ ...input, settings: { ...input.settings, [settingKey]: value } }),
          )}
          isSelected={value === storedValue}
          onPress={() => setStoredValue(value)}
        />
      ))}
    </ListGroup>
  );
}

interface AutomaticSettingRowProps<Key extends AutomaticKey> extends OptionListProps<Key> {
  icon: IconName;
  /** What "automatic" gives in the current country. */
  automaticLabel: string;
}

/** A setting that follows the place's country until the user picks a value. */
export function AutomaticSettingRow<Key extends AutomaticKey>(props: AutomaticSettingRowProps<Key>) {
  const { settingKey, icon, automaticLabel, describeEffect } = props;
  const { t } = useTranslation();
  const [storedValue] = useSetting(settingKey);
  const timetable = useTimetable();
  const textKey: AutomaticKey = settingKey;
  const options: Option<Key>[] = [
    { value: null, label: t('settings.automatic', { value: automaticLabel }) },
    ...props.options,
  ];
  return (
    <SheetRow
      testID={`setting-${settingKey}`}
      icon={icon}
      title={t(`settings.${textKey}.title`)}
      value={options.find(({ value }) => value === storedValue)?.label}
      description={describeEffect(timetable)}
    >
      <Text tone="muted">{t(`settings.${textKey}.help`)}</Text>
      <OptionList settingKey={settingKey} options={options} describeEffect={describeEffect} />
    </SheetRow>
  );
}
