import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';

import { summarizeGroup } from '../business/group-summary';
import type { SettingGroup } from '../business/setting-groups';
import type { SettingsField } from '../business/useSettingsField';
import { SettingGroupHeader } from './SettingGroupHeader';
import { SettingRow } from './SettingRow';

type SettingGroupCardProps = {
  group: SettingGroup;
  field: SettingsField;
  isInitiallyExpanded: boolean;
};

export function SettingGroupCard({
  group,
  field,
  isInitiallyExpanded,
}: SettingGroupCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <CardList>
      <SettingGroupHeader
        group={group}
        summary={summarizeGroup(group.keys, field)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        group.keys.map((key) => <SettingRow key={key} settingKey={key} field={field} />)}
    </CardList>
  );
}
