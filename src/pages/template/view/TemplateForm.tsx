import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type TemplateId, TEMPLATES } from '@/domain/templates/templates';
import { useEngineState } from '@/hooks/useEngineState';
import { EventsOffBanner } from '@/pages/common/EventsOffBanner';
import { useCloseScreen } from '@/pages/common/useCloseScreen';
import { TEMPLATE_TEXTS } from '@/text/template-text';
import { TRIGGER_TYPE_TEXTS } from '@/text/trigger-text';
import { spacing } from '@/theme';

import { useTemplateForm } from '../business/useTemplateForm';
import { TemplateFields } from '../components/TemplateFields';
import { TemplateOutcome } from '../components/TemplateOutcome';

export function TemplateForm({ templateId }: { templateId: TemplateId }): ReactElement {
  const closeScreen = useCloseScreen();
  const eventsEnabled = useEngineState(({ data }) => data.appSettings.eventsEnabled);
  const form = useTemplateForm(templateId);
  const { variant, changeVariant, dialogs } = form;
  const { variants } = TEMPLATES[templateId];
  const { title, question } = TEMPLATE_TEXTS[templateId];

  return (
    <FormScreen
      title={title}
      onBack={closeScreen}
      saveLabel="Turn on"
      onSave={() => void form.saveTemplate()}
      isSaving={form.isSaving}
      error={form.saveError}
    >
      {!eventsEnabled && <EventsOffBanner />}
      <SectionLabel>{question}</SectionLabel>
      {variants.length > 1 && (
        <SegmentedControl
          label={question}
          options={variants.map(({ trigger }, index) => ({
            value: index,
            label: TRIGGER_TYPE_TEXTS[trigger.type].label,
          }))}
          value={variants.findIndex(({ trigger }) => trigger.type === variant.trigger.type)}
          onChange={(index) => changeVariant(variants[index] ?? variant)}
        />
      )}
      <TemplateFields
        key={variant.trigger.type}
        trigger={variant.trigger}
        errors={form.paramErrors}
        onChange={(trigger) => changeVariant({ ...variant, trigger })}
      />
      <SectionLabel>Then</SectionLabel>
      <TemplateOutcome templateId={templateId} settings={variant.settings} />
      <AppText variant="secondary" tone="secondary" style={styles.note}>
        Adds a profile and an event that you can edit later.
      </AppText>
      {dialogs.guard}
      {dialogs.permission}
      {dialogs.background}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
