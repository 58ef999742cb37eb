import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { ProfileIcon } from '@/components/ProfileIcon';
import { SectionLabel } from '@/components/SectionLabel';
import { TEMPLATE_IDS, type TemplateId, TEMPLATES } from '@/domain/templates/templates';
import { TEMPLATE_TEXTS } from '@/text/template-text';
import { spacing } from '@/theme';

/** `onPick` runs before the template opens, so that a sheet can close. */
export function TemplateList({ onPick }: { onPick?: () => void }): ReactElement {
  function openTemplate(id: TemplateId): void {
    onPick?.();
    router.navigate({ pathname: '/template/[id]', params: { id } });
  }

  return (
    <View style={styles.list}>
      <SectionLabel>Or start from a template</SectionLabel>
      <CardList>
        {TEMPLATE_IDS.map((id) => (
          <ListRow
            key={id}
            title={TEMPLATE_TEXTS[id].title}
            subtitle={TEMPLATE_TEXTS[id].summary}
            leading={
              <ProfileIcon icon={TEMPLATES[id].icon} color={TEMPLATES[id].color} size="sm" />
            }
            hasChevron
            onPress={() => openTemplate(id)}
          />
        ))}
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.gap } });
